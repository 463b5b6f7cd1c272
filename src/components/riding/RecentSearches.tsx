import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRecentSearches } from '../../hooks/riding/useRecentSearches';
import { useSearchLabels } from '../../hooks/riding/useSearchLabels';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { ScrollRow } from '../common/ScrollRow';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

/** One horizontal row, so that the form stays in view on a small phone. */
export function RecentSearches({ onSelect }: { onSelect: (criteria: SearchCriteria) => void }) {
  const { t } = useTranslation('rides');
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="overline" tone="muted">
        {t('find.recent')}
      </Text>
      <ScrollRow inset="lg" style={styles.scroller}>
        {searches.map((criteria) => (
          <RecentSearchCard
            key={`${criteria.fromTownId}_${criteria.toTownId}`}
            criteria={criteria}
            onPress={() => onSelect(criteria)}
          />
        ))}
      </ScrollRow>
    </Stack>
  );
}

function RecentSearchCard({
  criteria,
  onPress,
}: {
  criteria: SearchCriteria;
  onPress: () => void;
}) {
  const { route, day, filters } = useSearchLabels(criteria);
  return (
    <Card variant="quiet" padding="md" onPress={onPress}>
      <Row>
        <Icon name="history" tone="accent" />
        <Stack gap="none">
          <Text variant="bodyStrong">{route}</Text>
          <Text variant="caption" tone="secondary">{`${day} · ${filters}`}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
});
