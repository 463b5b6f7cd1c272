import type { User } from '@ayari/domain/accounts/documents';
import { isActive } from '@ayari/domain/accounts/profiles';
import type { Conversation, Message, NamedPerson } from '@ayari/domain/chat/documents';
import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import { sendNotice } from '../core/notices';
import type { Transaction } from '../core/transaction';
import {
  buildMembership,
  createMembership,
  getReachableUser,
  postEvent,
  removeMember,
} from './conversations';

export function toNamedPerson(user: User): NamedPerson {
  return { id: user.id, name: user.display_name };
}

/** The users of `uids` who are not in `group` yet. Refuses unless `actor` can add them all. */
export function getNewMembers(
  tx: Transaction,
  actor: User,
  group: Conversation,
  uids: string[],
): Promise<User[]> {
  const newIds = [...new Set(uids)].filter((uid) => !group.member_ids.includes(uid));
  if (group.member_ids.length + newIds.length > LIMITS.groupMembers) {
    throw new Refusal('group_full', { max: LIMITS.groupMembers });
  }
  return Promise.all(newIds.map((uid) => getReachableUser(tx, actor, uid)));
}

/** `message` is the event that announces the addition. */
export async function addMembers(
  tx: Transaction,
  group: Conversation,
  users: User[],
  message: Message,
): Promise<void> {
  const uids = users.map((user) => user.id);
  tx.set('conversations', { ...group, member_ids: [...group.member_ids, ...uids] });
  for (const uid of uids) {
    createMembership(tx, buildMembership(group, uid), message);
    await sendNotice(tx, uid, {
      kind: 'added_to_group',
      params: { name: message.sender_name, subject: group.name },
      target: { type: 'conversation', id: group.id },
    });
  }
}

export function assignAdmin(
  tx: Transaction,
  group: Conversation,
  admin: User,
  successor: User,
): Conversation {
  const updated = { ...group, admin_id: successor.id };
  tx.set('conversations', updated);
  postEvent(tx, group.id, admin, { kind: 'admin_changed', person: toNamedPerson(successor) });
  return updated;
}

/** The earliest active member, or the earliest member if none is active. */
async function findSuccessor(tx: Transaction, group: Conversation): Promise<User | undefined> {
  let earliestMember: User | undefined;
  for (const uid of group.member_ids.filter((memberId) => memberId !== group.admin_id)) {
    const member = await tx.get('users', uid);
    if (isActive(member)) return member;
    earliestMember ??= member;
  }
  return earliestMember;
}

/** Passes the role on if `user` is the admin and is not alone. Returns the group as it then is. */
export async function releaseAdminRole(
  tx: Transaction,
  group: Conversation,
  user: User,
): Promise<Conversation> {
  const successor = group.admin_id === user.id ? await findSuccessor(tx, group) : undefined;
  return successor ? assignAdmin(tx, group, user, successor) : group;
}

export async function withdrawMember(
  tx: Transaction,
  group: Conversation,
  user: User,
): Promise<void> {
  if (group.member_ids.length > 1) postEvent(tx, group.id, user, { kind: 'member_left' });
  removeMember(tx, await releaseAdminRole(tx, group, user), user.id);
}
