import { useTranslation } from 'react-i18next';
import { CarCard } from '../../components/cars/CarCard';
import { CarSearchControls } from '../../components/cars/CarSearchControls';
import { CarSkeleton } from '../../components/cars/CarSkeleton';
import { NoCarsFound } from '../../components/cars/NoCarsFound';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useCarSearch } from '../../hooks/cars/useCarSearch';
import type { ScreenProps } from '../../types/navigation';

export function BorrowCarScreen({ navigation }: ScreenProps<'BorrowCar'>) {
  const { t } = useTranslation('cars');
  const search = useCarSearch();
  const { results, range } = search;
  // An empty list is always at its end, so it would load pages unasked. NoCarsFound offers the next.
  const list = results.data?.length === 0 ? { ...results, hasMore: false } : results;

  function openCar(carId: string) {
    const dates = range && { startDate: range.start_date, endDate: range.end_date };
    navigation.navigate('CarDetail', { carId, ...dates });
  }

  return (
    <Screen title={t('search.title')} scroll={false} syncedAtMs={results.syncedAtMs}>
      <PagedList
        list={list}
        header={<CarSearchControls search={search} />}
        getKey={(car) => car.id}
        getSectionTitle={() => t('search.order')}
        renderItem={(car) => <CarCard car={car} range={range} onPress={() => openCar(car.id)} />}
        skeleton={<CarSkeleton />}
        empty={<NoCarsFound search={search} />}
      />
    </Screen>
  );
}
