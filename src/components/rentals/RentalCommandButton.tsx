import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { CommandButton } from '../common/CommandButton';

const COMMAND_STYLES = {
  confirmHandover: { icon: 'car-key', isDestructive: false },
  claimReturn: { icon: 'flag-checkered', isDestructive: false },
  returnRental: { icon: 'flag-checkered', isDestructive: false },
  denyReturn: { icon: 'car-off', isDestructive: true },
  cancelRental: { icon: 'cancel', isDestructive: true },
} as const;

/** Asks before it sends the command, because none of these can be undone. */
export function RentalCommandButton({
  name,
  view,
}: {
  name: keyof typeof COMMAND_STYLES;
  view: RentalView;
}) {
  const { t } = useTranslation(['rentals', 'common']);
  const confirm = useConfirm();
  const command = useCommand(name);
  const { icon, isDestructive } = COMMAND_STYLES[name];

  async function confirmCommand() {
    const isConfirmed = await confirm({
      icon,
      tone: isDestructive ? 'danger' : 'accent',
      title: t(`commands.${name}.title`, view.textParams),
      message: t(`commands.${name}.message`, view.textParams),
      confirmLabel: t(`commands.${name}.confirm`),
      cancelLabel: t('common:notNow'),
    });
    if (isConfirmed) await command.run({ rental_id: view.rental.id });
  }

  return (
    <CommandButton
      command={command}
      variant={isDestructive ? 'destructive' : 'primary'}
      label={t(`commands.${name}.label`)}
      onPress={() => void confirmCommand()}
    />
  );
}
