import { useTranslation } from 'react-i18next';
import { endSession } from '../../redux/sessionLifecycle';
import { useConfirm } from '../useConfirm';
import { useAppDispatch } from '../useStore';

/** Asks first, because signing out erases drafts and unsent messages. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  return async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      icon: 'logout',
      tone: 'danger',
    });
    if (isConfirmed) await dispatch(endSession());
  };
}
