import { useEffect } from 'react';
import { refreshPosition } from '../../services/emergency';

/** SOS never waits for GPS, so the system needs a recent position before it is triggered. */
export function usePositionRefresh(): void {
  useEffect(() => void refreshPosition(), []);
}
