import type { Ride } from '@ayari/domain/rides/documents';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useToast } from '../../hooks/useToast';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChoicePills } from '../common/ChoicePills';
import { CommandButton } from '../common/CommandButton';
import { Text } from '../common/Text';

const SCOPES = ['single', 'following'] as const;

export function CancelRideButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation('trips');
  const showToast = useToast();
  const command = useCommand('cancelRide');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('single');
  const mayHavePassengers = countTakenSeats(ride) > 0 || scope === 'following';

  function closeSheet() {
    setIsSheetVisible(false);
    command.clearFailure();
  }

  async function cancelRide() {
    const result = await command.run({ ride_id: ride.id, scope });
    if (!result.ok) return;
    closeSheet();
    showToast({ message: t('cancel.done', { count: result.output.ride_count }) });
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t('cancel.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('cancel.title')}
        onClose={closeSheet}
        footer={
          <>
            <CommandButton
              command={command}
              variant="destructive"
              label={t(`cancel.confirm.${scope}`)}
              onPress={cancelRide}
            />
            <Button variant="secondary" label={t('cancel.keep')} onPress={closeSheet} />
          </>
        }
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
      </BottomSheet>
    </>
  );
}
