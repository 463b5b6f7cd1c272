import type { CountryCode } from '@ayari/domain/places/countries';
import { listLargestCities, searchTowns } from '@ayari/domain/towns/searchTowns';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestTown } from '../../hooks/useNearestTown';
import { useRecentTowns } from '../../hooks/useRecentTowns';
import { EmptyState } from '../common/EmptyState';
import { NearestTown } from './NearestTown';
import { TownList } from './TownList';

interface TownResultsProps {
  query: string;
  homeCountry?: CountryCode;
  onSelect: (townId: string) => void;
}

/** More than fit above the keyboard. Each further row slows every keystroke. */
const MAX_MATCH_COUNT = 6;

/** The matches for `query`, or suggestions while it is blank. */
export const TownResults = memo(function TownResults({
  query,
  homeCountry,
  onSelect,
}: TownResultsProps) {
  const { t } = useTranslation('towns');
  const { recentTowns } = useRecentTowns();
  const { nearest, requestNearestTown } = useNearestTown();

  if (query.trim() !== '') {
    const matches = searchTowns(query, homeCountry).slice(0, MAX_MATCH_COUNT);
    return matches.length > 0 ? (
      <TownList key="towns" icon="map-marker-outline" towns={matches} onSelect={onSelect} />
    ) : (
      <EmptyState
        icon="map-search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      />
    );
  }

  const largestCities = (homeCountry ? listLargestCities(homeCountry) : []).filter(
    (city) => !recentTowns.some(({ id }) => id === city.id),
  );
  return (
    <>
      <NearestTown nearest={nearest} onRequest={requestNearestTown} onSelect={onSelect} />
      <TownList title={t('recent')} icon="history" towns={recentTowns} onSelect={onSelect} />
      {/* The shared key lets the first matches reuse these rows. */}
      <TownList
        key="towns"
        title={t('largest')}
        icon="city-variant-outline"
        towns={largestCities}
        onSelect={onSelect}
      />
    </>
  );
});
