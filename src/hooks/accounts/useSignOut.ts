import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOutUser } from '../../services/auth';
import { useConfirm } from '../useConfirm';

/** Asks first, because signing out erases drafts and unsent messages. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  // Auth queues a sign-out behind its start-up request, which a dead connection holds until timeout.
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      icon: 'logout',
      tone: 'danger',
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOutUser().finally(() => setIsSigningOut(false));
  }

  return { signOut, isSigningOut };
}
