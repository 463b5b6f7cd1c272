import { LIMITS } from '@ayari/domain/limits';
import { describe, expect, test } from 'vitest';

import { runTransaction } from '../../functions/src/core/transaction';
import { createChatUsers, createDirectChat, createGroupChat, blockUser } from '../support/chat';
import { createTestServer } from '../support/testServer';
import { buildUser } from '../support/users';

async function setUpGroup() {
  const server = createTestServer();
  const users = await createChatUsers(server);
  const group = await createGroupChat(server, users.amina, [users.tunde, users.ngozi]);
  return { server, group, conversation_id: group.id, ...users };
}

describe('createGroup', () => {
  test('the creator is the admin, and repeated ids count once', async () => {
    const { server, amina, tunde } = await setUpGroup();
    const group = await createGroupChat(server, amina, [tunde, tunde, amina], '  Early   birds ');
    expect(await group.getConversation()).toMatchObject({
      name: 'Early birds',
      admin_id: amina.id,
      member_ids: [amina.id, tunde.id],
    });
  });

  test('each added member is notified', async () => {
    const { server, ngozi } = await setUpGroup();
    expect(server.listPushes(ngozi.id)).toMatchObject([
      { body: 'Amina Bello added you to “Road crew”.' },
    ]);
  });

  test('a group of only its creator is refused', async () => {
    const { server, amina } = await setUpGroup();
    await expect(createGroupChat(server, amina, [amina])).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('a group holds 256 members and no more', async () => {
    const { server, amina, tunde } = await setUpGroup();
    const members = Array.from({ length: LIMITS.groupMembers - 1 }, () => buildUser());
    await runTransaction(server, (tx) => members.forEach((member) => tx.set('users', member)));
    const group = await createGroupChat(server, amina, members);
    await expect(
      server.call(amina.id, 'addGroupMembers', { conversation_id: group.id, user_ids: [tunde.id] }),
    ).rejects.toMatchObject({ code: 'group_full', params: { max: 256 } });
  });
});

describe('the admin', () => {
  test('renames the group in every chat list', async () => {
    const { server, group, conversation_id, amina, ngozi } = await setUpGroup();
    await server.call(amina.id, 'renameGroup', { conversation_id, name: 'Night bus' });
    expect(await group.findMembership(ngozi)).toMatchObject({ title: 'Night bus' });
  });

  test('adds a member, who has no unread history', async () => {
    const { server, group, conversation_id, amina } = await setUpGroup();
    await group.postMessage(amina);
    const newcomer = await server.createUser();
    await server.call(amina.id, 'addGroupMembers', { conversation_id, user_ids: [newcomer.id] });
    expect(await group.findMembership(newcomer)).toMatchObject({
      has_unread: false,
      last_message: { event: { kind: 'members_added' } },
    });
  });

  test('cannot add someone across a block', async () => {
    const { server, conversation_id, amina } = await setUpGroup();
    const blocker = await server.createUser();
    await blockUser(server, blocker, amina);
    await expect(
      server.call(amina.id, 'addGroupMembers', { conversation_id, user_ids: [blocker.id] }),
    ).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('removes a member', async () => {
    const { server, group, conversation_id, amina, tunde, ngozi } = await setUpGroup();
    await server.call(amina.id, 'removeGroupMember', { conversation_id, user_id: tunde.id });
    expect((await group.getConversation()).member_ids).toEqual([amina.id, ngozi.id]);
    expect(await group.findMembership(tunde)).toBeUndefined();
  });

  test('cannot be removed', async () => {
    const { server, conversation_id, amina } = await setUpGroup();
    await expect(
      server.call(amina.id, 'removeGroupMember', { conversation_id, user_id: amina.id }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('transfers the role', async () => {
    const { server, group, conversation_id, amina, ngozi } = await setUpGroup();
    await server.call(amina.id, 'setGroupAdmin', { conversation_id, user_id: ngozi.id });
    expect((await group.getConversation()).admin_id).toBe(ngozi.id);
  });

  test('is succeeded on leaving by the earliest active member', async () => {
    const { server, group, conversation_id, amina, tunde, ngozi } = await setUpGroup();
    await server.updateDocument('users', tunde.id, { status: 'suspended' });
    await server.call(amina.id, 'leaveGroup', { conversation_id });
    expect(await group.getConversation()).toMatchObject({
      admin_id: ngozi.id,
      member_ids: [tunde.id, ngozi.id],
    });
  });

  test('loses the role on suspension', async () => {
    const { server, group, amina, tunde } = await setUpGroup();
    await server.updateDocument('users', amina.id, { status: 'suspended' });
    expect((await group.getConversation()).admin_id).toBe(tunde.id);
  });
});

describe.each([
  ['renameGroup', { name: 'Mine now' }],
  ['addGroupMembers', { user_ids: ['someone'] }],
  ['removeGroupMember', { user_id: 'someone' }],
  ['setGroupAdmin', { user_id: 'someone' }],
] as const)('%s', (name, fields) => {
  test('refuses an ordinary member', async () => {
    const { server, conversation_id, tunde } = await setUpGroup();
    await expect(
      server.call(tunde.id, name, { conversation_id, ...fields } as never),
    ).rejects.toMatchObject({ code: 'not_group_admin' });
  });

  test('does not reveal the group to a non-member', async () => {
    const { server, conversation_id } = await setUpGroup();
    const stranger = await server.createUser();
    await expect(
      server.call(stranger.id, name, { conversation_id, ...fields } as never),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('leaveGroup', () => {
  test('the last member’s departure deletes the group and its messages', async () => {
    const { server, group, conversation_id, amina, tunde, ngozi } = await setUpGroup();
    const before = await group.getConversation();
    for (const user of [amina, tunde, ngozi])
      await server.call(user.id, 'leaveGroup', { conversation_id });
    await server.runTriggers(`conversations/${group.id}`, { before });
    expect(await server.listDocuments('conversations')).toEqual([]);
    expect(await group.listMessages()).toEqual([]);
  });

  test('a direct conversation cannot be left', async () => {
    const { server, amina, tunde } = await setUpGroup();
    const chat = await createDirectChat(server, amina, tunde);
    await expect(
      server.call(amina.id, 'leaveGroup', { conversation_id: chat.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
