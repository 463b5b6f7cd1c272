import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Loadable } from '../../types/loadable';
import { Callout } from './Callout';

/** Warns that the displayed data could not be refreshed. Offline, the banner does that instead. */
export function RefreshFailure({ loadable }: { loadable: Loadable<unknown> }) {
  const { t } = useTranslation('common');
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  if (isOffline || loadable.data === undefined || !loadable.failure) return null;
  return (
    <Callout
      tone="warning"
      title={t('refreshFailed')}
      message={getFailureText(loadable.failure)}
      action={{ label: t('retry'), onPress: loadable.retry }}
    />
  );
}
