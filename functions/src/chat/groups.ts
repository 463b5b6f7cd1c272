import type { User } from '@ayari/domain/accounts/documents';
import { isActive } from '@ayari/domain/accounts/profiles';
import type { Conversation } from '@ayari/domain/chat/documents';
import { getMembershipId } from '@ayari/domain/chat/ids';
import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { consumeDailyQuota } from '../core/usage';
import {
  buildConversation,
  buildMembership,
  createMembership,
  postEvent,
  removeMember,
} from './conversations';
import {
  addMembers,
  assignAdmin,
  getNewMembers,
  toNamedPerson,
  withdrawMember,
} from './groupMembers';

async function getGroupAsMember(tx: Transaction, actor: User, id: string): Promise<Conversation> {
  const group = await tx.get('conversations', id);
  if (group.kind !== 'group' || !group.member_ids.includes(actor.id))
    throw new Refusal('not_found');
  return group;
}

async function getGroupAsAdmin(tx: Transaction, actor: User, id: string): Promise<Conversation> {
  const group = await getGroupAsMember(tx, actor, id);
  if (group.admin_id !== actor.id) throw new Refusal('not_group_admin');
  return group;
}

function getNonAdminMember(tx: Transaction, group: Conversation, uid: string): Promise<User> {
  if (uid === group.admin_id) throw new Refusal('invalid_input', { field: 'user_id' });
  if (!group.member_ids.includes(uid)) throw new Refusal('not_found');
  return tx.get('users', uid);
}

export const createGroup: Handler<'createGroup'> = async (tx, actor, { name, user_ids }) => {
  const group = buildConversation(tx, {
    id: tx.createId('conversations'),
    kind: 'group',
    name,
    member_ids: [actor.id],
    admin_id: actor.id,
  });
  await consumeDailyQuota(tx, actor.id, 'chats');
  const users = await getNewMembers(tx, actor, group, user_ids);
  if (users.length === 0) throw new Refusal('invalid_input', { field: 'user_ids' });

  const message = postEvent(tx, group.id, actor, { kind: 'group_created' });
  createMembership(tx, buildMembership(group, actor.id), message);
  await addMembers(tx, group, users, message);
  return { conversation_id: group.id };
};

export const renameGroup: Handler<'renameGroup'> = async (tx, actor, { conversation_id, name }) => {
  const group = await getGroupAsAdmin(tx, actor, conversation_id);
  if (group.name === name) return {};
  const memberships = await Promise.all(
    group.member_ids.map((uid) => tx.get('memberships', getMembershipId(group.id, uid))),
  );
  for (const membership of memberships) tx.set('memberships', { ...membership, title: name });
  tx.set('conversations', { ...group, name });
  postEvent(tx, group.id, actor, { kind: 'group_renamed', name });
  return {};
};

export const addGroupMembers: Handler<'addGroupMembers'> = async (tx, actor, input) => {
  const group = await getGroupAsAdmin(tx, actor, input.conversation_id);
  const users = await getNewMembers(tx, actor, group, input.user_ids);
  const [firstUser] = users;
  if (!firstUser) return {};
  const message = postEvent(tx, group.id, actor, {
    kind: 'members_added',
    person: toNamedPerson(firstUser),
    other_count: users.length - 1,
  });
  await addMembers(tx, group, users, message);
  return {};
};

export const removeGroupMember: Handler<'removeGroupMember'> = async (tx, actor, input) => {
  const group = await getGroupAsAdmin(tx, actor, input.conversation_id);
  const member = await getNonAdminMember(tx, group, input.user_id);
  removeMember(tx, group, member.id);
  postEvent(tx, group.id, actor, { kind: 'member_removed', person: toNamedPerson(member) });
  return {};
};

export const setGroupAdmin: Handler<'setGroupAdmin'> = async (tx, actor, input) => {
  const group = await getGroupAsAdmin(tx, actor, input.conversation_id);
  const member = await getNonAdminMember(tx, group, input.user_id);
  if (!isActive(member)) throw new Refusal('unavailable');
  assignAdmin(tx, group, actor, member);
  return {};
};

export const leaveGroup: Handler<'leaveGroup'> = async (tx, actor, { conversation_id }) => {
  await withdrawMember(tx, await getGroupAsMember(tx, actor, conversation_id), actor);
  return {};
};
