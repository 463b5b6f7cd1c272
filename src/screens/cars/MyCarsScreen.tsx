import { useTranslation } from 'react-i18next';
import { OwnCarCard } from '../../components/cars/OwnCarCard';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useMyCars } from '../../hooks/cars/useMyCars';
import type { ScreenProps } from '../../types/navigation';

export function MyCarsScreen({ navigation }: ScreenProps<'MyCars'>) {
  const { t } = useTranslation('cars');
  const cars = useMyCars();
  return (
    <Screen
      title={t('mine.title')}
      scroll={false}
      syncedAtMs={cars.syncedAtMs}
      footer={
        <Button
          icon="plus"
          label={t('form.title')}
          onPress={() => navigation.navigate('ListCar')}
        />
      }
    >
      <PagedList
        list={cars}
        getKey={(car) => car.id}
        renderItem={(car) => <OwnCarCard car={car} />}
        empty={
          <EmptyState
            icon="car-key"
            title={t('mine.emptyTitle')}
            message={t('mine.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
