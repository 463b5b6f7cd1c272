import { getPhotoId } from '@ayari/domain/photos/photoUrl';
import { describe, expect, test } from 'vitest';

import { markRead } from '../../dev/samples/chatWrites';
import { createChatUsers, createDirectChat, createGroupChat, blockUser } from '../support/chat';
import { uploadTestPhoto } from '../support/photos';
import { createTestServer } from '../support/testServer';

async function setUpDirectChat() {
  const server = createTestServer();
  const users = await createChatUsers(server);
  const chat = await createDirectChat(server, users.amina, users.tunde);
  const getMessagePath = (message) => `conversations/${chat.id}/messages/${message.id}`;
  return { server, chat, getMessagePath, ...users };
}

describe('a new message', () => {
  test('is unread for the recipient only', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    const message = await chat.postMessage(amina);
    expect(await chat.findMembership(tunde)).toMatchObject({
      last_message: message,
      unread_times_ms: [message.created_at],
    });
    expect(await chat.findMembership(amina)).toMatchObject({
      last_message: message,
      unread_times_ms: [],
    });
  });

  test('is pushed to the recipient only', async () => {
    const { server, chat, amina, tunde } = await setUpDirectChat();
    await chat.postMessage(amina, { text: 'On my way' });
    expect(server.listPushes(tunde.id)).toEqual([
      { title: 'Amina Bello', body: 'On my way', target: { type: 'conversation', id: chat.id } },
    ]);
    expect(server.listPushes(amina.id)).toEqual([]);
  });

  test('is counted but not pushed in a muted chat', async () => {
    const { server, chat, amina, tunde } = await setUpDirectChat();
    await server.call(tunde.id, 'setChatMuted', { conversation_id: chat.id, is_muted: true });
    await chat.postMessage(amina);
    expect(await chat.findMembership(tunde)).toMatchObject({ has_unread: true });
    expect(server.listPushes(tunde.id)).toEqual([]);
  });

  test('changes nothing when its event is repeated after a later one', async () => {
    const { server, chat, getMessagePath, amina, tunde } = await setUpDirectChat();
    const first = await chat.postMessage(amina);
    await chat.postMessage(amina);
    const expected = await chat.findMembership(tunde);
    await server.runTriggers(getMessagePath(first), { after: first });
    expect(await chat.findMembership(tunde)).toEqual(expected);
    expect(server.listPushes(tunde.id)).toHaveLength(2);
  });

  test('stays read when its event arrives after the read marker', async () => {
    const { server, chat, amina, tunde } = await setUpDirectChat();
    await markRead(server, chat.id, tunde.id, server.clock.now() + 1);
    await chat.postMessage(amina);
    expect(await chat.findMembership(tunde)).toMatchObject({ has_unread: false });
    expect(server.listPushes(tunde.id)).toEqual([]);
  });

  test('protects its photo from the sweep', async () => {
    const { server, chat, amina } = await setUpDirectChat();
    const photo_url = await uploadTestPhoto(server, amina.id);
    await chat.postMessage(amina, { photo_url });
    expect(await server.getDocument('photos', getPhotoId(photo_url))).toMatchObject({
      due_at: null,
    });
  });

  test('announces a photo in the recipient’s language', async () => {
    const { server, amina } = await setUpDirectChat();
    const juma = await server.createUser({ language: 'sw' });
    const chat = await createDirectChat(server, amina, juma);
    await chat.postMessage(amina, { photo_url: await uploadTestPhoto(server, amina.id) });
    expect(server.listPushes(juma.id)).toMatchObject([{ body: 'Picha' }]);
  });

  test('in a group skips a member who has blocked the sender', async () => {
    const { server, amina, tunde, ngozi } = await setUpDirectChat();
    const group = await createGroupChat(server, amina, [tunde, ngozi]);
    await blockUser(server, amina, tunde);
    const expected = await group.findMembership(amina);
    await group.postMessage(tunde, { text: 'Anyone there?' });
    expect(await group.findMembership(amina)).toEqual(expected);
    expect(server.listPushes(amina.id)).toEqual([]);
    expect(server.listPushes(ngozi.id).at(-1)).toMatchObject({
      title: 'Road crew',
      body: 'Tunde Adeyemi: Anyone there?',
    });
  });
});

test('a moderator’s deletion clears the preview and the count, and a late event does not restore them', async () => {
  const { server, chat, getMessagePath, amina, tunde } = await setUpDirectChat();
  const message = await chat.postMessage(amina);
  await server.db.doc(getMessagePath(message)).delete();
  await server.runTriggers(getMessagePath(message), { before: message });
  await server.runTriggers(getMessagePath(message), { after: message });
  expect(await chat.findMembership(tunde)).toMatchObject({ last_message: null, has_unread: false });
});

test('a new name reaches the peer’s chat list', async () => {
  const { server, chat, amina, tunde } = await setUpDirectChat();
  await server.updateDocument('users', amina.id, { display_name: 'Amina Yusuf' });
  expect(await chat.findMembership(tunde)).toMatchObject({ title: 'Amina Yusuf' });
});

describe('a deleted account', () => {
  async function setUpDeletedAccount() {
    const context = await setUpDirectChat();
    const { server, chat, amina, tunde, ngozi } = context;
    const group = await createGroupChat(server, tunde, [ngozi]);
    await server.call(tunde.id, 'addGroupMembers', {
      conversation_id: group.id,
      user_ids: [amina.id],
    });
    await server.call(tunde.id, 'setGroupAdmin', { conversation_id: group.id, user_id: amina.id });
    await chat.postMessage(amina, { text: 'See you at eight' });
    await group.postMessage(amina);
    await server.updateDocument('users', amina.id, {
      status: 'deleted',
      deleted_at: server.clock.now(),
    });
    return { ...context, group };
  }

  test('leaves its messages with the peer', async () => {
    const { chat, tunde } = await setUpDeletedAccount();
    expect(await chat.listMessages()).toMatchObject([{ text: 'See you at eight' }]);
    expect(await chat.findMembership(tunde)).toMatchObject({
      peer_id: null,
      last_message: { text: 'See you at eight' },
    });
  });

  test('leaves its group with an admin', async () => {
    const { group, tunde, ngozi } = await setUpDeletedAccount();
    expect(await group.getConversation()).toMatchObject({
      admin_id: tunde.id,
      member_ids: [tunde.id, ngozi.id],
    });
  });

  test('leaves its name in no chat document', async () => {
    const { server, chat, group } = await setUpDeletedAccount();
    const documents = await Promise.all([
      server.listDocuments('memberships'),
      server.listDocuments('conversations'),
      chat.listMessages(),
      group.listMessages(),
    ]);
    expect(JSON.stringify(documents)).not.toContain('Amina');
  });
});
