import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { defineStoredValue } from '../storedValues';

/** Most recent first. */
export const recentSearches = defineStoredValue<SearchCriteria[]>('recentSearches', []);
