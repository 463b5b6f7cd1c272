import { getCarName } from '@ayari/domain/rentals/cars';
import type { Car } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { BottomSheet } from '../common/BottomSheet';
import { CommandButton } from '../common/CommandButton';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

export function ManageCarSheet({
  car,
  visible,
  onClose,
}: {
  car: Car;
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation(['cars', 'common']);
  const confirm = useConfirm();
  const setCarPaused = useCommand('setCarPaused');
  const deleteCar = useCommand('deleteCar');
  const isPaused = car.status === 'paused';

  async function togglePause() {
    const result = await setCarPaused.run({ car_id: car.id, is_paused: !isPaused });
    if (result.ok) onClose();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('mine.deleteTitle', { car: getCarName(car) }),
      message: t('mine.deleteMessage'),
      confirmLabel: t('common:delete'),
      icon: 'trash-can-outline',
      tone: 'danger',
    });
    if (isConfirmed) await deleteCar.run({ car_id: car.id });
  }

  return (
    <BottomSheet
      visible={visible}
      title={getCarName(car)}
      onClose={onClose}
      onHidden={deleteCar.clearFailure}
    >
      <Stack gap="sm">
        <CommandButton
          hideOfflineReason
          command={setCarPaused}
          variant="secondary"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'mine.resume' : 'mine.pause')}
          onPress={() => void togglePause()}
        />
        {!isPaused && (
          <Text variant="caption" tone="secondary" align="center">
            {t('mine.pauseHint')}
          </Text>
        )}
      </Stack>
      <CommandButton
        command={deleteCar}
        variant="destructive"
        icon="trash-can-outline"
        label={t('common:delete')}
        onPress={() => void confirmDeletion()}
      />
    </BottomSheet>
  );
}
