import { getCarCurrency } from '@ayari/domain/rentals/cars';
import { findDateRefusal, getCarToday } from '@ayari/domain/rentals/dates';
import type { Car } from '@ayari/domain/rentals/documents';
import { carSearchResource } from '../../redux/api/cars';
import { carSearchValue } from '../../redux/slices/cars';
import type { CarSearch, CarSearchFilters } from '../../types/cars';
import { useBlockedIds } from '../useBlockedIds';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useResource } from '../useResource';
import { useStoredValue } from '../useStoredValue';

const NO_FILTERS: CarSearchFilters = {
  minSeats: null,
  transmission: null,
  fuel: null,
  maxDailyRate: null,
};

/** The stored search and its results. Blocks and dates are applied to each loaded page. */
export function useCarSearch() {
  const user = useCurrentUser();
  const blockedIds = useBlockedIds();
  const nowMs = useNow();
  const [storedSearch, updateStoredSearch] = useStoredValue(carSearchValue);

  const townId = storedSearch?.townId ?? user.home_town_id;
  const filters = storedSearch?.filters ?? NO_FILTERS;
  const currency = getCarCurrency({ town_id: townId });
  const today = getCarToday({ town_id: townId }, nowMs);
  const range =
    storedSearch?.range && storedSearch.range.start_date >= today ? storedSearch.range : null;
  const cars = useResource(carSearchResource, { townId, ...filters });

  function isMatch(car: Car): boolean {
    if (blockedIds.includes(car.owner_id) || car.available_to < today) return false;
    return range === null || findDateRefusal(car, range, nowMs) === null;
  }

  function updateSearch(changes: Partial<CarSearch>) {
    void updateStoredSearch(() => ({ townId, range, filters, ...changes }));
  }

  function setTown(nextTownId: string) {
    const isSameCurrency = getCarCurrency({ town_id: nextTownId }) === currency;
    const maxDailyRate = isSameCurrency ? filters.maxDailyRate : null;
    updateSearch({ townId: nextTownId, filters: { ...filters, maxDailyRate } });
  }

  return {
    townId,
    range,
    filters,
    currency,
    today,
    filterCount: Object.values(filters).filter((value) => value !== null).length,
    results: { ...cars, data: cars.data?.filter(isMatch) },
    setTown,
    updateSearch,
    clearFilters: () => updateSearch({ range: null, filters: NO_FILTERS }),
  };
}

export type CarSearchState = ReturnType<typeof useCarSearch>;
