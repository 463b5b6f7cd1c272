import { profileResource } from '../../redux/api/users';
import { useResource } from '../useResource';

export function useProfile(uid: string) {
  return useResource(profileResource, uid);
}
