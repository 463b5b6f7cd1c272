import { isDeepStrictEqual } from 'node:util';
import type { Membership, ReadMarker } from '@ayari/domain/chat/documents';
import { getMembershipId } from '@ayari/domain/chat/ids';
import { applyReadMarker } from '@ayari/domain/chat/memberships';
import type { Trigger } from '../core/feature';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';

/** Returns the new membership, or `undefined` if it no longer exists or `update` changed nothing. */
export function updateMembership(
  server: Server,
  id: string,
  update: (membership: Membership) => Membership,
): Promise<Membership | undefined> {
  return runTransaction(server, async (tx) => {
    const current = await tx.find('memberships', id);
    const updated = current && update(current);
    if (!updated || isDeepStrictEqual(current, updated)) return undefined;
    tx.set('memberships', updated);
    return updated;
  });
}

export const setChatMuted: Handler<'setChatMuted'> = async (tx, actor, input) => {
  const membership = await tx.get('memberships', getMembershipId(input.conversation_id, actor.id));
  tx.set('memberships', { ...membership, is_muted: input.is_muted });
  return {};
};

export const propagateReadMarker: Trigger<ReadMarker> = {
  document: 'conversations/{conversationId}/readMarkers/{uid}',
  async handle(server, { params: { conversationId }, before, after }) {
    if (!conversationId || !before || !after) return;
    await updateMembership(server, getMembershipId(conversationId, after.id), (membership) =>
      applyReadMarker(membership, after.read_at),
    );
  },
};
