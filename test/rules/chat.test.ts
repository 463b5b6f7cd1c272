import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import {
  buildChatListQuery,
  buildMessagesQuery,
  buildPeopleQuery,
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

function writeMessage(chat, sender, overrides = {}) {
  const fields = {
    ...buildDraft(sender),
    event: null,
    created_at: serverTimestamp(),
    ...overrides,
  };
  return setDoc(doc(connectAs(sender.id), `conversations/${chat.id}/messages/message1`), fields);
}

async function listField(query, field) {
  return (await getDocs(query)).docs.map((snapshot) => snapshot.get(field));
}

describe('sending', () => {
  test('only the uploader sends a photo', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    const fields = { text: '', photo_url: await uploadTestPhoto(server, amina.id) };
    await assertFails(writeMessage(chat, tunde, fields));
    await assertSucceeds(writeMessage(chat, amina, fields));
  });

  test('a block refuses both sides of a direct conversation', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    await blockUser(server, tunde, amina);
    await assertFails(writeMessage(chat, amina));
    await assertFails(writeMessage(chat, tunde));
  });

  test('a message to a deleted account is refused', async () => {
    const { chat, amina, tunde } = await setUpDirectChat();
    await server.updateDocument('users', tunde.id, { status: 'deleted', deleted_at: Date.now() });
    await assertFails(writeMessage(chat, amina));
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
});

test('a member advances the read marker that the server created', async () => {
  const { chat, tunde } = await setUpDirectChat();
  const marker = { id: tunde.id, read_at: 2000 };
  await assertSucceeds(updateReadMarker(connectAs(tunde.id), chat.id, marker));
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
