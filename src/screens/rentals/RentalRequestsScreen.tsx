import { getRentalStatus, isLiveRental } from '@ayari/domain/rentals/lifecycle';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { RentalCard } from '../../components/rentals/RentalCard';
import { useRentalList } from '../../hooks/rentals/useRentalList';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { liveRentalsResource } from '../../redux/api/rentals';
import type { ScreenProps } from '../../types/navigation';

export function RentalRequestsScreen({ navigation, route }: ScreenProps<'RentalRequests'>) {
  const { t } = useTranslation(['rentals', 'cars']);
  const nowMs = useNow();
  const lentRentals =
    useResource(liveRentalsResource, { uid: useCurrentUser().id, role: 'owner' }).data ?? [];
  const requestCount = lentRentals.filter(
    (rental) => getRentalStatus(rental, nowMs) === 'requested',
  ).length;
  const tab = route.params?.tab ?? (lentRentals.length > 0 ? 'lending' : 'borrowing');
  const role = tab === 'lending' ? 'owner' : 'borrower';
  const rentals = useRentalList(role);
  const emptyActions = {
    owner: { label: t('cars:mine.title'), onPress: () => navigation.navigate('MyCars') },
    borrower: { label: t('cars:search.title'), onPress: () => navigation.navigate('BorrowCar') },
  };

  return (
    <Screen title={t('list.title')} scroll={false} syncedAtMs={rentals.syncedAtMs}>
      <PagedList
        list={rentals}
        header={
          <SegmentedTabs
            options={[
              { value: 'borrowing', label: t('list.borrowing') },
              { value: 'lending', label: t('list.lending'), badgeCount: requestCount },
            ]}
            value={tab}
            onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
          />
        }
        getKey={(rental) => rental.id}
        getSectionTitle={(rental) => t(isLiveRental(rental) ? 'list.live' : 'list.past')}
        renderItem={(rental) => <RentalCard rental={rental} />}
        empty={
          <EmptyState
            icon="car-key"
            title={t(`list.empty.${role}.title`)}
            message={t(`list.empty.${role}.message`)}
            action={emptyActions[role]}
          />
        }
      />
    </Screen>
  );
}
