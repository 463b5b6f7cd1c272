import {
  addRecentSearch,
  rollDateForward,
  type SearchCriteria,
} from '@ayari/domain/search/criteria';
import { useEffect } from 'react';
import { recentSearches } from '../../redux/slices/recentSearches';
import { useNow } from '../useNow';
import { useStoredValue } from '../useStoredValue';

export function useRecentSearches(): SearchCriteria[] {
  const nowMs = useNow();
  const [searches] = useStoredValue(recentSearches);
  return searches.map((search) => rollDateForward(search, nowMs));
}

/** `criteria` must keep its identity between renders. */
export function useRecordSearch(criteria: SearchCriteria): void {
  const [, updateSearches] = useStoredValue(recentSearches);
  useEffect(() => {
    void updateSearches((searches) => addRecentSearch(searches, criteria));
  }, [criteria, updateSearches]);
}
