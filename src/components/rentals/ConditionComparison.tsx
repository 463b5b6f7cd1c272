import {
  CAR_SIDES,
  CONDITION_STAGES,
  RENTAL_ROLES,
  type CarSide,
  type ConditionRecord,
  type ConditionStage,
  type RentalRole,
} from '@ayari/domain/rentals/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Row } from '../common/Row';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { TotalRow } from '../common/TotalRow';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';

/** Two columns leave no room for larger headings. */
const COLUMN_MAX_FONT_SCALE = 1.3;

/** The record of `author`, or else the other party's. */
function selectRecord(records: ConditionRecord[], stage: ConditionStage, author: RentalRole) {
  const stageRecords = records.filter((record) => record.stage === stage);
  return stageRecords.find((record) => record.author === author) ?? stageRecords[0];
}

/** The handover and the return in two columns. */
export function ConditionComparison({
  records,
  timeZone,
}: {
  records: ConditionRecord[];
  timeZone: string;
}) {
  const { formatDateTime } = useFormatters();
  const { t } = useTranslation('rentals');
  const [author, setAuthor] = useState<RentalRole>('owner');
  const [openUrl, setOpenUrl] = useState<string | null>(null);
  const columns = CONDITION_STAGES.map((stage) => ({
    stage,
    record: selectRecord(records, stage, author),
  }));
  const shownRecords = columns.flatMap(({ record }) => record ?? []);
  const [first, second] = shownRecords;
  const drivenKm = first && second ? second.odometer_km - first.odometer_km : null;

  function formatDistance(distanceKm: number): string {
    return t('condition.kilometres', {
      distance: String(distanceKm).replace(/\B(?=(\d{3})+$)/g, '\u00a0'),
    });
  }

  function describeRecord({ author, created_at }: ConditionRecord): string {
    return [t(`condition.authors.${author}`), formatDateTime(created_at, timeZone)].join('\n');
  }

  function renderRow(label: string, renderCell: (record: ConditionRecord) => ReactNode) {
    return (
      <Stack key={label} gap="xs">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Row gap="sm">
          {columns.map(({ stage, record }) => (
            <Stack key={stage} fill>
              {record ? renderCell(record) : <Text tone="muted">–</Text>}
            </Stack>
          ))}
        </Row>
      </Stack>
    );
  }

  function renderPhoto({ stage, photo_urls }: ConditionRecord, side: CarSide) {
    return (
      <Touchable
        label={`${t(`condition.stages.${stage}`)}, ${t(`condition.sides.${side}`)}`}
        onPress={() => setOpenUrl(photo_urls[side])}
      >
        <Photo url={photo_urls[side]} style={styles.photo} />
      </Touchable>
    );
  }

  return (
    <Card>
      {records.length > shownRecords.length && (
        <SegmentedTabs
          options={RENTAL_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          value={author}
          onChange={setAuthor}
        />
      )}
      <Row gap="sm" align="flex-start">
        {columns.map(({ stage, record }) => (
          <Stack key={stage} fill gap="xxs">
            <Text variant="bodyStrong" maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
              {t(`condition.stages.${stage}`)}
            </Text>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
              {record ? describeRecord(record) : t('condition.missing')}
            </Text>
          </Stack>
        ))}
      </Row>
      <Divider />
      {CAR_SIDES.map((side) =>
        renderRow(t(`condition.sides.${side}`), (record) => renderPhoto(record, side)),
      )}
      {renderRow(t('condition.fuel'), (record) => (
        <Text variant="bodyStrong">{t(`condition.fuelLevels.${record.fuel_level}`)}</Text>
      ))}
      {renderRow(t('condition.odometer'), (record) => (
        <Text variant="bodyStrong">{formatDistance(record.odometer_km)}</Text>
      ))}
      {drivenKm !== null && drivenKm >= 0 && (
        <TotalRow label={t('condition.driven')} value={formatDistance(drivenKm)} />
      )}
      <PhotoViewer
        url={openUrl}
        urls={CAR_SIDES.flatMap((side) => shownRecords.map((record) => record.photo_urls[side]))}
        onClose={() => setOpenUrl(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.input },
});
