import { rideManifestResource } from '../../redux/api/rides';
import { useResource } from '../useResource';

export function useRideManifest(rideId: string | null) {
  return useResource(rideManifestResource, rideId);
}
