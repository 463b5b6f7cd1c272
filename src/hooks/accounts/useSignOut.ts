import { useTranslation } from 'react-i18next';
import { signOutUser } from '../../services/auth';
import { useConfirm } from '../useConfirm';

/** Asks first, because signing out erases drafts and unsent messages. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      icon: 'logout',
      tone: 'danger',
    });
    if (isConfirmed) await signOutUser();
  };
}
