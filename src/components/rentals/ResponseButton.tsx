import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { CommandButton } from '../common/CommandButton';

export function ResponseButton({
  response,
  view,
}: {
  response: 'approve' | 'decline';
  view: RentalView;
}) {
  const { t } = useTranslation(['rentals', 'common']);
  const confirm = useConfirm();
  const command = useCommand('respondRental');
  const isApproval = response === 'approve';
  const label = t(isApproval ? 'actions.approve' : 'common:decline');

  async function confirmResponse() {
    const question = isApproval
      ? {
          icon: 'car-key' as const,
          title: t('actions.approveTitle', view.textParams),
          message: t('actions.approveMessage', view.textParams),
        }
      : { tone: 'danger' as const, title: t('actions.declineTitle') };
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: label,
      cancelLabel: t('common:notNow'),
    });
    if (isConfirmed) await command.run({ rental_id: view.rental.id, response });
  }

  return (
    <CommandButton
      command={command}
      variant={isApproval ? 'primary' : 'text'}
      hideOfflineReason={isApproval}
      label={label}
      onPress={() => void confirmResponse()}
    />
  );
}
