import { findTown } from '@ayari/domain/towns/towns';
import { recentTownIds } from '../redux/slices/recentTowns';
import { useStoredValue } from './useStoredValue';

const MAX_RECENT_TOWN_COUNT = 5;

export function useRecentTowns() {
  const [townIds, updateTownIds] = useStoredValue(recentTownIds);

  function addRecentTown(townId: string): void {
    void updateTownIds((ids) => [...new Set([townId, ...ids])].slice(0, MAX_RECENT_TOWN_COUNT));
  }

  return { recentTowns: townIds.flatMap((id) => findTown(id) ?? []), addRecentTown };
}
