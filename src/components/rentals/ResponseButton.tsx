import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { ConfirmedCommandButton } from '../common/ConfirmedCommandButton';

export function ResponseButton({
  response,
  view,
}: {
  response: 'approve' | 'decline';
  view: RentalView;
}) {
  const { t } = useTranslation(['rentals', 'common']);
  const isApproval = response === 'approve';
  const label = t(isApproval ? 'actions.approve' : 'common:decline');
  const question = isApproval
    ? {
        icon: 'car-key' as const,
        title: t('actions.approveTitle', view.textParams),
        message: t('actions.approveMessage', view.textParams),
      }
    : { tone: 'danger' as const, title: t('actions.declineTitle') };

  return (
    <ConfirmedCommandButton
      variant={isApproval ? 'primary' : 'secondary'}
      hideOfflineReason={isApproval}
      label={label}
      name="respondRental"
      input={{ rental_id: view.rental.id, response }}
      confirmation={{ ...question, confirmLabel: label }}
    />
  );
}
