import type { Ride } from '@ayari/domain/rides/documents';
import { useTranslation } from 'react-i18next';
import { useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { useCommand } from '../../hooks/useCommand';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { Card } from '../common/Card';
import { ChoicePills } from '../common/ChoicePills';

const DELAY_OPTIONS_MINUTES = [15, 30, 60, 120, 180, 240];

export function DelayPills({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['trips', 'common']);
  const { formatDuration } = useTripFormatters();
  const showToast = useToast();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const command = useCommand('reportDelay');

  async function reportDelay(delayMinutes: number) {
    const result = await command.run({ ride_id: ride.id, delay_minutes: delayMinutes });
    if (result.ok) showToast({ message: t('delay.done') });
  }

  return (
    <Card variant="quiet">
      <ChoicePills
        label={t('delay.label')}
        hint={t(isOffline ? 'common:offline.actionDisabled' : 'delay.hint')}
        error={command.failure && getFailureText(command.failure)}
        options={DELAY_OPTIONS_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        value={ride.delay_minutes}
        disabled={isOffline || command.isRunning}
        onChange={reportDelay}
      />
    </Card>
  );
}
