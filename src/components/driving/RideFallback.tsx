import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Loadable } from '../../types/loadable';
import { EmptyState } from '../common/EmptyState';
import { LoadableFallback } from '../common/LoadableFallback';

/** The loading, offline, error or missing state of one of the user's own rides. */
export function RideFallback({ loadable }: { loadable: Loadable<unknown> }) {
  const { t } = useTranslation(['trips', 'rides']);
  const navigation = useAppNavigation();
  if (loadable.failure?.code !== 'not_found') return <LoadableFallback loadable={loadable} />;
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('rides:detail.missingTitle')}
      message={t('rides:detail.missingMessage')}
      action={{ label: t('title'), onPress: () => navigation.popTo('MyTrips', { tab: 'driving' }) }}
    />
  );
}
