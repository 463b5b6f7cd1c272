import type { Membership } from '@ayari/domain/chat/documents';
import { getMembershipId } from '@ayari/domain/chat/ids';
import { membershipResource } from '../../redux/api/chat';
import type { Loadable } from '../../types/loadable';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';
import { useSavedChats } from './useSavedChats';

/** `data` is null if the user is not a member. The saved chat list answers until the server does. */
export function useMembership(conversationId: string): Loadable<Membership | null> {
  const id = getMembershipId(conversationId, useCurrentUser().id);
  const membership = useResource(membershipResource, id);
  const savedMembership = useSavedChats().find((chat) => chat.id === id);
  if (membership.failure?.code === 'not_found') return { ...membership, data: null, failure: null };
  return membership.data === undefined ? { ...membership, data: savedMembership } : membership;
}
