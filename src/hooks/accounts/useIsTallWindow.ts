import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_HEIGHT = 740;

/** In a shorter window, the sign-in screens reduce their artwork to keep their controls in view. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
}
