import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';

const COMMAND_STYLES = {
  confirmHandover: { icon: 'car-key', variant: 'primary' },
  claimReturn: { icon: 'flag-checkered', variant: 'primary' },
  returnRental: { icon: 'flag-checkered', variant: 'primary' },
  denyReturn: { icon: 'car-off', variant: 'destructive' },
  cancelRental: { icon: 'cancel', variant: 'destructive' },
} as const;

/** Asks before it sends the command, because none of these can be undone. */
export function RentalCommandButton({
  name,
  view,
}: {
  name: keyof typeof COMMAND_STYLES;
  view: RentalView;
}) {
  const { t } = useTranslation('rentals');
  const { icon, variant } = COMMAND_STYLES[name];
  return (
    <ConfirmedCommandButton
      variant={variant}
      label={t(`commands.${name}.label`)}
      name={name}
      input={{ rental_id: view.rental.id }}
      confirmation={{
        icon,
        title: t(`commands.${name}.title`, view.textParams),
        message: t(`commands.${name}.message`, view.textParams),
        confirmLabel: t(`commands.${name}.confirm`),
      }}
    />
  );
}
