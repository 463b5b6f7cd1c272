/** The same for either order, so that two people have one direct conversation. */
export function getDirectConversationId(uid: string, otherId: string): string {
  return [uid, otherId].sort().join('_');
}

export function getMembershipId(conversationId: string, uid: string): string {
  return `${conversationId}_${uid}`;
}

export function getConversationPath(conversationId: string): string {
  return `conversations/${conversationId}`;
}
