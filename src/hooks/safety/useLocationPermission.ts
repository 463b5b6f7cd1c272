import { useEffect, useState } from 'react';
import { watchForeground } from '../../services/appState';
import { hasLocationPermission, requestLocationPermission } from '../../services/location';

export function useLocationPermission() {
  const [isMissing, setIsMissing] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const checkPermission = async () => setIsMissing(!(await hasLocationPermission()));
    void checkPermission();
    // The user can grant it in the system settings and come back.
    return watchForeground(() => void checkPermission());
  }, []);

  async function requestPermission(): Promise<void> {
    const isGranted = await requestLocationPermission();
    setIsMissing(!isGranted);
    setIsDenied(!isGranted);
  }

  return { isMissing, isDenied, requestPermission };
}
