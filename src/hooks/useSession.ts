import type { User } from '@ayari/domain/accounts/documents';
import { isActive } from '@ayari/domain/accounts/profiles';
import { userResource } from '../redux/api/users';
import { selectUid } from '../redux/slices/session';
import type { Loadable } from '../types/loadable';
import { useResource } from './useResource';
import { useAppSelector } from './useStore';

export type SessionStage = 'signed_out' | 'loading' | 'setup' | 'active' | 'suspended';

interface Session {
  stage: SessionStage;
  uid: string | null;
  user: Loadable<User | null>;
}

function getStage(uid: string | null, user: User | null | undefined): SessionStage {
  if (uid === null) return 'signed_out';
  // A failed read leaves `user` undefined. Only the server's "no such document" means a new user.
  if (user === undefined) return 'loading';
  if (user === null) return 'setup';
  return isActive(user) ? 'active' : 'suspended';
}

export function useSession(): Session {
  const uid = useAppSelector(selectUid);
  const user = useResource(userResource, uid);
  return { stage: getStage(uid, user.data), uid, user };
}
