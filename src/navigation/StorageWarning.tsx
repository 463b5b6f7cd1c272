import { useEffect, useEffectEvent } from 'react';
import { useFailureToast } from '../hooks/useFailureToast';
import { useAppSelector } from '../hooks/useStore';
import { selectHasStorageFailed } from '../redux/slices/session';

/** Shows one toast after the first failed write: drafts and unsent messages are then in memory only. */
export function StorageWarning() {
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const showFailure = useEffectEvent(useFailureToast());
  useEffect(() => {
    if (hasStorageFailed) showFailure({ code: 'storage_full', params: {} });
  }, [hasStorageFailed]);
  return null;
}
