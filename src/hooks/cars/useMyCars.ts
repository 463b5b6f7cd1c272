import { myCarsResource } from '../../redux/api/cars';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

export function useMyCars() {
  return useResource(myCarsResource, useCurrentUser().id);
}
