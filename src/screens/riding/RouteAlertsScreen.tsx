import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonRow } from '../../components/common/SkeletonRow';
import { Text } from '../../components/common/Text';
import { RouteAlertRow } from '../../components/riding/RouteAlertRow';
import { useRouteAlerts } from '../../hooks/riding/useRouteAlerts';
import type { ScreenProps } from '../../types/navigation';

export function RouteAlertsScreen({ navigation }: ScreenProps<'RouteAlerts'>) {
  const { t } = useTranslation('rides');
  const alerts = useRouteAlerts();
  return (
    <Screen scroll={false} title={t('alerts.title')} syncedAtMs={alerts.syncedAtMs}>
      <PagedList
        list={alerts}
        getKey={(alert) => alert.id}
        renderItem={(alert) => <RouteAlertRow alert={alert} />}
        skeleton={<SkeletonRow />}
        empty={
          <EmptyState
            icon="bell-ring-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            action={{ label: t('find.title'), onPress: () => navigation.popTo('FindRide') }}
          />
        }
        footer={
          alerts.data?.length ? (
            <Text variant="caption" tone="secondary" align="center">
              {t('alerts.hint')}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}
