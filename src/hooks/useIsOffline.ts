import { selectIsOffline } from '../redux/slices/connection';
import { useAppSelector } from './useStore';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
