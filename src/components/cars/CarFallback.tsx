import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Loadable } from '../../types/loadable';
import { EmptyState } from '../common/EmptyState';
import { LoadableFallback } from '../common/LoadableFallback';
import { Screen } from '../common/Screen';
import { CarSkeleton } from './CarSkeleton';

/** What a screen shows in place of a car: loading, an error, or that the car is not listed. */
export function CarFallback({ title, loadable }: { title: string; loadable: Loadable<unknown> }) {
  const { t } = useTranslation('cars');
  const navigation = useAppNavigation();
  const isUnlisted = loadable.data !== undefined || loadable.failure?.code === 'not_found';
  return (
    <Screen title={title}>
      {isUnlisted ? (
        <EmptyState
          icon="car-off"
          tone="neutral"
          title={t('detail.goneTitle')}
          message={t('detail.goneMessage')}
          action={{ label: t('detail.findAnother'), onPress: () => navigation.popTo('BorrowCar') }}
        />
      ) : (
        <LoadableFallback loadable={loadable} skeleton={<CarSkeleton />} />
      )}
    </Screen>
  );
}
