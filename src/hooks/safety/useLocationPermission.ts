import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { hasLocationPermission, requestLocationPermission } from '../../services/location';

export function useLocationPermission() {
  const [isMissing, setIsMissing] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const checkPermission = async () => setIsMissing(!(await hasLocationPermission()));
    void checkPermission();
    // The user can grant it in the system settings and come back.
    const subscription = AppState.addEventListener('change', () => void checkPermission());
    return () => subscription.remove();
  }, []);

  async function requestPermission(): Promise<void> {
    const isGranted = await requestLocationPermission();
    setIsMissing(!isGranted);
    setIsDenied(!isGranted);
  }

  return { isMissing, isDenied, requestPermission };
}
