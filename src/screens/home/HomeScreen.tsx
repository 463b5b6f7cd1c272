import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { ActionTiles } from '../../components/home/ActionTiles';
import { AgendaCard } from '../../components/home/AgendaCard';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { useAgenda } from '../../hooks/home/useAgenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const agenda = useAgenda();
  const [firstName = ''] = useCurrentUser().display_name.split(' ');
  const isDriving = agenda.bookingRequests.length > 0 || agenda.nextTrip?.role === 'driver';
  const isLending = agenda.rentalRequests.length > 0;

  return (
    <Screen
      title={t('greeting', { name: firstName })}
      headerRight={<NoticeBell />}
      gap="md"
      syncedAtMs={agenda.syncedAtMs}
    >
      <AgendaCard agenda={agenda} />
      <ActionTiles />
      {agenda.hasFailed && !isOffline && (
        <Callout
          tone="warning"
          message={t('loadFailed')}
          action={{ label: t('common:retry'), onPress: agenda.retry }}
        />
      )}
      <MenuGroup>
        <MenuRow
          icon="road-variant"
          label={t('myTrips')}
          badgeCount={agenda.bookingRequests.length}
          onPress={() => navigation.navigate('MyTrips', { tab: isDriving ? 'driving' : 'riding' })}
        />
        <MenuRow
          icon="garage-variant"
          label={t('myCars')}
          onPress={() => navigation.navigate('MyCars')}
        />
        <MenuRow
          icon="key-chain-variant"
          label={t('rentalRequests')}
          badgeCount={agenda.rentalRequests.length}
          onPress={() =>
            navigation.navigate('RentalRequests', isLending ? { tab: 'lending' } : undefined)
          }
        />
      </MenuGroup>
    </Screen>
  );
}
