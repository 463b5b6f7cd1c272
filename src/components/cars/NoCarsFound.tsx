import { suggestSearchTowns } from '@ayari/domain/rentals/search';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import type { CarSearchState } from '../../hooks/cars/useCarSearch';
import { EmptyState } from '../common/EmptyState';
import { LoadableFallback } from '../common/LoadableFallback';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { CarSkeleton } from './CarSkeleton';

export function NoCarsFound({ search }: { search: CarSearchState }) {
  const { t } = useTranslation('cars');
  // An offline copy is only the first page, so it cannot show that no car matches.
  if (search.results.isStale)
    return <LoadableFallback loadable={search.results} skeleton={<CarSkeleton />} />;

  if (search.results.hasMore) {
    const { isLoadingMore, loadMore } = search.results;
    return (
      <EmptyState
        icon="car-search-outline"
        title={t('search.noMatchYet')}
        message={t('search.moreToCheck')}
        action={{ label: t('search.keepLooking'), loading: isLoadingMore, onPress: loadMore }}
      />
    );
  }

  const isFiltered = search.range !== null || search.filterCount > 0;
  const nearbyTowns = suggestSearchTowns(search.townId);
  const town = getTown(search.townId).name;
  return (
    <EmptyState
      icon="car-search-outline"
      title={t(isFiltered ? 'search.noMatchTitle' : 'search.emptyTitle', { town })}
      action={isFiltered ? { label: t('search.clear'), onPress: search.clearFilters } : undefined}
    >
      {nearbyTowns.length > 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {t('search.nearby')}
        </Text>
      )}
      <Row wrap gap="sm" justify="center">
        {nearbyTowns.map(({ id, name }) => (
          <Pill
            key={id}
            icon="map-marker-outline"
            label={name}
            onPress={() => search.setTown(id)}
          />
        ))}
      </Row>
    </EmptyState>
  );
}
