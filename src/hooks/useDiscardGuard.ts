import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before leaving a screen that `hasChanges`. After a save, call the result before leaving. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isRemovalAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      tone: 'danger',
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isRemovalAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
