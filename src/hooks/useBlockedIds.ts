import { blockListResource } from '../redux/api/users';
import { useCurrentUser } from './useCurrentUser';
import { useResource } from './useResource';

const NO_IDS: string[] = [];

/** The people whom the current user has blocked, whose listings and messages are hidden. */
export function useBlockedIds(): string[] {
  return useResource(blockListResource, useCurrentUser().id).data?.blocked_ids ?? NO_IDS;
}
