import { findNearestTown } from '@ayari/domain/towns/geography';
import type { Town } from '@ayari/domain/towns/towns';
import { useCallback, useEffect, useState } from 'react';
import {
  getCurrentPosition,
  hasLocationPermission,
  requestLocationPermission,
} from '../services/location';

export type NearestTownState =
  | { status: 'found'; town: Town }
  | { status: 'idle' | 'locating' | 'denied' | 'unavailable' | 'out_of_range' };

async function locateNearestTown(): Promise<NearestTownState> {
  const position = await getCurrentPosition();
  if (!position) return { status: 'unavailable' };
  const town = findNearestTown(position);
  return town ? { status: 'found', town } : { status: 'out_of_range' };
}

/** Locates on mount if permission was already granted. Only `requestNearestTown` prompts. */
export function useNearestTown() {
  const [nearest, setNearest] = useState<NearestTownState>({ status: 'idle' });

  const updateNearestTown = useCallback(async () => {
    setNearest({ status: 'locating' });
    setNearest(await locateNearestTown());
  }, []);

  useEffect(() => {
    void hasLocationPermission().then(async (isGranted) => {
      if (isGranted) await updateNearestTown();
    });
  }, [updateNearestTown]);

  async function requestNearestTown(): Promise<void> {
    if (await requestLocationPermission()) await updateNearestTown();
    else setNearest({ status: 'denied' });
  }

  return { nearest, requestNearestTown };
}
