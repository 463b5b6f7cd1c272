import { getMembershipId } from '@ayari/domain/chat/ids';
import { LIMITS } from '@ayari/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import {
  buildChatListQuery,
  buildMessagesQuery,
  buildPeopleQuery,
  buildReadMarkersQuery,
  buildUnreadChatsQuery,
  createMessageIfAbsent,
  updateReadMarker,
} from '../../src/services/queries/chat';
import { createChatUsers, createDirectChat, createGroupChat, blockUser } from '../support/chat';
import { uploadTestPhoto } from '../support/photos';
import { setUpRules } from '../support/rules';

const { server, connectAs } = setUpRules();

async function setUpDirectChat() {
  const users = await createChatUsers(server);
  return { chat: await createDirectChat(server, users.amina, users.tunde), ...users };
}

function buildDraft(sender) {
  return { sender_id: sender.id, sender_name: sender.display_name, text: 'Hello', photo_url: null };
}

function writeMessage(chat, sender, overrides = {}, id = 'message1') {
  const fields = {
    ...buildDraft(sender),
    event: null,
    created_at: serverTimestamp(),
    ...overrides,
  };
  return setDoc(doc(connectAs(sender.id), `conversations/${chat.id}/messages/${id}`), fields);
}

async function listField(query, field) {
  return (await getDocs(query)).docs.map((snapshot) => snapshot.get(field));
}

describe('sending', () => {
  test.each(['a', 'é', 'ሰ'])('a member sends a full-length text of "%s"', async (character) => {
    const { chat, amina } = await setUpDirectChat();
    await assertSucceeds(
      writeMessage(chat, amina, { text: character.repeat(LIMITS.messageLength) }),
    );
  });

  test.each([
    ['a forged sender', { sender_id: 'someone' }],
    ['a forged name', { sender_name: 'Ayari Support' }],
    ['a forged time', { created_at: new Date(0) }],
    ['a forged event', { event: { kind: 'member_left' } }],
    ['an over-long text', { text: 'a'.repeat(LIMITS.messageLength + 1) }],
    ['a blank text', { text: '  ' }],
    ['a text that is no string', { text: ['Hello'] }],
    ['an extra field', { is_official: true }],
    ['a photo on another host', { photo_url: 'https://example.com/photo.jpg' }],
    ['a photo that was never uploaded', { photo_url: `/photo/${'0'.repeat(32)}` }],
  ])('%s is refused', async (_, overrides) => {
    const { chat, amina } = await setUpDirectChat();
    await assertFails(writeMessage(chat, amina, overrides));
  });

  test('an id that a report cannot name is refused', async () => {
    const { chat, amina } = await setUpDirectChat();
    await assertFails(writeMessage(chat, amina, {}, 'message 1'));
  });

  test('only the uploader sends a photo', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    const fields = { text: '', photo_url: await uploadTestPhoto(server, amina.id) };
    await assertFails(writeMessage(chat, tunde, fields));
    await assertSucceeds(writeMessage(chat, amina, fields));
  });

  test('a non-member is refused', async () => {
    const { chat, ngozi } = await setUpDirectChat();
    await assertFails(writeMessage(chat, ngozi));
  });

  test('a suspended member is refused', async () => {
    const { chat, amina } = await setUpDirectChat();
    await server.updateDocument('users', amina.id, { status: 'suspended' });
    await assertFails(writeMessage(chat, amina));
  });

  test('a block refuses both sides of a direct conversation', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    await blockUser(server, tunde, amina);
    await assertFails(writeMessage(chat, amina));
    await assertFails(writeMessage(chat, tunde));
  });

  test('a block does not refuse a message to a shared group', async () => {
    const { amina, tunde } = await createChatUsers(server);
    const group = await createGroupChat(server, amina, [tunde]);
    await blockUser(server, tunde, amina);
    await assertSucceeds(writeMessage(group, amina));
  });

  test('a message to a deleted account is refused', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    await server.updateDocument('users', tunde.id, { status: 'deleted', deleted_at: Date.now() });
    await assertFails(writeMessage(chat, amina));
  });

  test('a sent message cannot be edited or deleted', async () => {
    const { chat, amina } = await setUpDirectChat();
    await writeMessage(chat, amina);
    await assertFails(writeMessage(chat, amina, { text: 'Edited' }));
    await assertFails(
      deleteDoc(doc(connectAs(amina.id), `conversations/${chat.id}/messages/message1`)),
    );
  });

  test('a retry of a stored message succeeds and changes nothing', async () => {
    const { chat, amina } = await setUpDirectChat();
    const draft = { ...buildDraft(amina), id: 'message1' };
    await createMessageIfAbsent(connectAs(amina.id), chat.id, draft);
    const expected = await chat.listMessages();
    await createMessageIfAbsent(connectAs(amina.id), chat.id, draft);
    expect(expected).toHaveLength(1);
    expect(await chat.listMessages()).toEqual(expected);
  });
});

describe('membership', () => {
  test.each([
    ['the conversation', (db, id) => getDoc(doc(db, 'conversations', id))],
    ['the messages', (db, id) => getDocs(buildMessagesQuery(db, id))],
    ['the read markers', (db, id) => getDocs(buildReadMarkersQuery(db, id))],
  ])('only a member reads %s', async (_, readData: (db, id) => Promise<unknown>) => {
    const { chat, tunde, ngozi } = await setUpDirectChat();
    await assertSucceeds(readData(connectAs(tunde.id), chat.id));
    await assertFails(readData(connectAs(ngozi.id), chat.id));
  });

  test('a removed member loses all access', async () => {
    const { amina, tunde } = await createChatUsers(server);
    const group = await createGroupChat(server, amina, [tunde]);
    await server.call(amina.id, 'removeGroupMember', {
      conversation_id: group.id,
      user_id: tunde.id,
    });
    await assertFails(writeMessage(group, tunde));
    await assertFails(getDocs(buildMessagesQuery(connectAs(tunde.id), group.id)));
    await assertFails(
      updateReadMarker(connectAs(tunde.id), group.id, { id: tunde.id, read_at: Date.now() }),
    );
  });

  test('a membership is private to its member', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    const id = getMembershipId(chat.id, tunde.id);
    await assertSucceeds(getDoc(doc(connectAs(tunde.id), 'memberships', id)));
    await assertFails(getDoc(doc(connectAs(amina.id), 'memberships', id)));
  });

  test('not even the admin writes a conversation or a membership', async () => {
    const { amina, tunde } = await createChatUsers(server);
    const group = await createGroupChat(server, amina, [tunde]);
    const db = connectAs(amina.id);
    await assertFails(updateDoc(doc(db, 'conversations', group.id), { admin_id: tunde.id }));
    await assertFails(
      updateDoc(doc(db, 'memberships', getMembershipId(group.id, amina.id)), { is_muted: true }),
    );
  });
});

describe('a read marker', () => {
  test('is written only by its member', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    const marker = { id: tunde.id, read_at: 2000 };
    await assertFails(updateReadMarker(connectAs(amina.id), chat.id, marker));
    await assertSucceeds(updateReadMarker(connectAs(tunde.id), chat.id, marker));
  });

  test('never moves back', async () => {
    const { chat, tunde } = await setUpDirectChat();
    await updateReadMarker(connectAs(tunde.id), chat.id, { id: tunde.id, read_at: 2000 });
    await assertFails(
      updateReadMarker(connectAs(tunde.id), chat.id, { id: tunde.id, read_at: 1000 }),
    );
  });
});

describe('queries', () => {
  test('the chat list puts the latest first and omits a chat that the peer left empty', async () => {
    const { amina, tunde, ngozi } = await setUpDirectChat();
    const group = await createGroupChat(server, amina, [tunde]);
    const chat = await createDirectChat(server, ngozi, tunde);
    await chat.postMessage(ngozi);
    expect(
      await listField(buildChatListQuery(connectAs(tunde.id), tunde.id), 'conversation_id'),
    ).toEqual([chat.id, group.id]);
  });

  test('the badge counts unread chats that are not muted', async () => {
    const { chat, amina, tunde, ngozi } = await setUpDirectChat();
    const mutedChat = await createDirectChat(server, ngozi, tunde);
    await server.call(tunde.id, 'setChatMuted', { conversation_id: mutedChat.id, is_muted: true });
    await chat.postMessage(amina);
    await mutedChat.postMessage(ngozi);
    expect(
      await listField(buildUnreadChatsQuery(connectAs(tunde.id), tunde.id), 'conversation_id'),
    ).toEqual([chat.id]);
  });

  test.each([
    ['AISS', ['Aïssatou Diop', 'Aïssatou N’Diaye-Bâ']],
    ['  dió   aï ', ['Aïssatou Diop']],
    ["n'dia", ['Aïssatou N’Diaye-Bâ']],
    ['ba, a.', ['Aïssatou N’Diaye-Bâ']],
    ['በቀ', ['አበበ በቀለ']],
    ['satou', []],
    ['[a]/*~`2', []],
  ])('searching for "%s" finds %j', async (text, expected) => {
    for (const display_name of ['Aïssatou Diop', 'Aïssatou N’Diaye-Bâ', 'አበበ በቀለ'])
      await server.createUser({ display_name });
    const names = await listField(buildPeopleQuery(connectAs('searcher'), text), 'display_name');
    expect(names.sort()).toEqual(expected);
  });
});
