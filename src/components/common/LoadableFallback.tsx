import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Loadable } from '../../types/loadable';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface LoadableFallbackProps {
  loadable: Loadable<unknown>;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a `loadable` that has no data. */
export function LoadableFallback({ loadable, skeleton }: LoadableFallbackProps) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
      />
    );
  }
  if (loadable.failure) return <ErrorState failure={loadable.failure} onRetry={loadable.retry} />;
  return <LoadingState>{skeleton}</LoadingState>;
}
