import { defineStoredValue } from '../storedValues';

/** Most recent first. */
export const recentTownIds = defineStoredValue<string[]>('recentTownIds', []);
