import {
  getSearchDateRange,
  rollDateForward,
  type SearchCriteria,
} from '@ayari/domain/search/criteria';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { useSearchLabels } from '../../hooks/riding/useSearchLabels';
import { useNow } from '../../hooks/useNow';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

interface DaySwitcherProps {
  criteria: SearchCriteria;
  onChange: (date: string) => void;
}

export function DaySwitcher({ criteria, onChange }: DaySwitcherProps) {
  const { t } = useTranslation('rides');
  const { day, filters } = useSearchLabels(criteria);
  const nowMs = useNow();
  const { minDate, maxDate } = getSearchDateRange(criteria.fromTownId, nowMs);

  function moveDate(dayCount: number) {
    const date = addDaysToDate(criteria.date, dayCount);
    onChange(rollDateForward({ ...criteria, date }, nowMs).date);
  }

  return (
    <Card variant="quiet" padding="xs">
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('results.previousDay')}
          disabled={criteria.date <= minDate}
          onPress={() => moveDate(-1)}
        />
        <Stack fill gap="none">
          <Text variant="subtitle" align="center">
            {day}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {filters}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('results.nextDay')}
          disabled={criteria.date >= maxDate}
          onPress={() => moveDate(1)}
        />
      </Row>
    </Card>
  );
}
