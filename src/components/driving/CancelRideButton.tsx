import type { Ride } from '@ayari/domain/rides/documents';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useToast } from '../../hooks/useToast';
import { ChoicePills } from '../common/ChoicePills';
import { Text } from '../common/Text';
import { CancellationButton } from '../rides/CancellationButton';

const SCOPES = ['single', 'following'] as const;

export function CancelRideButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation('trips');
  const showToast = useToast();
  const command = useCommand('cancelRide');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('single');
  const mayHavePassengers = countTakenSeats(ride) > 0 || scope === 'following';

  async function cancelRide() {
    const result = await command.run({ ride_id: ride.id, scope });
    if (result.ok) showToast({ message: t('cancel.done', { count: result.output.ride_count }) });
    return result.ok;
  }

  return (
    <CancellationButton
      label={t('cancel.open')}
      title={t('cancel.title')}
      confirmLabel={t(`cancel.confirm.${scope}`)}
      keepLabel={t('cancel.keep')}
      command={command}
      onConfirm={cancelRide}
    >
      {ride.series_id !== null && (
        <ChoicePills
          label={t('cancel.scopeLabel')}
          options={SCOPES.map((value) => ({ value, label: t(`cancel.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text tone="secondary">
        {t(mayHavePassengers ? 'cancel.bookedMessage' : 'cancel.emptyMessage')}
      </Text>
    </CancellationButton>
  );
}
