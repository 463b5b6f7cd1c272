import { useTranslation } from 'react-i18next';
import { useFailureToast } from '../useFailureToast';
import { useBlockedIds } from '../useBlockedIds';
import { useCommand } from '../useCommand';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

/** Blocks or unblocks a person after a confirmation, and shows the outcome in a toast. */
export function useBlockToggle(userId: string, name: string) {
  const { t } = useTranslation('safety');
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const isBlocked = useBlockedIds().includes(userId);
  const action = isBlocked ? 'unblock' : 'block';
  const command = useCommand(`${action}User`);

  async function toggleBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
      icon: isBlocked ? 'account-check-outline' : 'account-cancel-outline',
      tone: isBlocked ? 'accent' : 'danger',
    });
    if (!isConfirmed) return;
    const result = await command.run({ user_id: userId });
    if (result.ok) showToast({ message: t(`${action}.done`, { name }) });
    else showFailure(result.failure);
  }

  return { isBlocked, isRunning: command.isRunning, toggleBlock };
}
