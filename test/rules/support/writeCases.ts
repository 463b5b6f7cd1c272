import { LIMITS } from '@ayari/domain/limits';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';

import { MESSAGE_FIELDS } from './accessTable';
import {
  BASE_DOCUMENTS,
  buildUserFields,
  CONVERSATION_PATH,
  type Documents,
  type RuleCase,
} from './ruleCase';

// The three writes that a client can make. Each refused case differs from an allowed one in one way.

const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;
const PHOTO_ID = 'a'.repeat(32);
const PHOTO_PATH = `photos/${PHOTO_ID}`;
const PHOTO_URL = `/photo/${PHOTO_ID}`;
const BLOCK_BY_RECIPIENT = { 'blockLists/otherParty': { blocked_ids: ['owner'] } };

interface MessageVariant {
  id?: string;
  fields?: object;
  documents?: Documents;
}

function buildMessageCases(isAllowed: boolean, variants: Record<string, MessageVariant>) {
  return Object.entries(variants).map(
    ([title, { id = 'message1', fields, documents }]): RuleCase => {
      const path = `${MESSAGES_PATH}/${id}`;
      const message = { ...MESSAGE_FIELDS, created_at: serverTimestamp(), ...fields };
      const definedEntries = Object.entries(message).filter(([, value]) => value !== undefined);
      return {
        collectionName: 'messages',
        title: `create with ${title}`,
        uid: 'owner',
        documents: {
          ...BASE_DOCUMENTS,
          [PHOTO_PATH]: { owner_id: 'owner' },
          ...documents,
          [path]: null,
        },
        sendRequest: (db) => setDoc(doc(db, path), Object.fromEntries(definedEntries)),
        isAllowed,
      };
    },
  );
}

function buildConversation(kind: string, memberIds: string[]): Documents {
  return { [CONVERSATION_PATH]: { kind, member_ids: memberIds } };
}

const ALLOWED_MESSAGES: Record<string, MessageVariant> = {
  'a full-length text': { fields: { text: 'a'.repeat(LIMITS.messageLength) } },
  'a full-length Amharic text': { fields: { text: 'ሰ'.repeat(LIMITS.messageLength) } },
  'a full-length text of emoji': { fields: { text: '🚗'.repeat(LIMITS.messageLength / 2) } },
  'a photo and no text': { fields: { text: '', photo_url: PHOTO_URL } },
  'a block on a third person': {
    documents: { 'blockLists/otherParty': { blocked_ids: ['stranger'] } },
  },
  'a block inside a group': {
    documents: { ...BLOCK_BY_RECIPIENT, ...buildConversation('group', ['owner', 'otherParty']) },
  },
};

const REFUSED_MESSAGES: Record<string, MessageVariant> = {
  'a forged sender': { fields: { sender_id: 'otherParty' } },
  'a forged name': { fields: { sender_name: 'Ayari Support' } },
  'a forged time': { fields: { created_at: new Date(0) } },
  'a forged event': { fields: { event: { kind: 'member_left' } } },
  'an extra field': { fields: { is_official: true } },
  'a missing field': { fields: { photo_url: undefined } },
  'an over-long text': { fields: { text: 'a'.repeat(LIMITS.messageLength + 1) } },
  'a blank text': { fields: { text: ' \n ' } },
  'a caption that is no string': { fields: { text: ['Hello'], photo_url: PHOTO_URL } },
  'an id that a report cannot name': { id: 'message 1' },
  'a photo on another host': { fields: { photo_url: `https://${PHOTO_ID}/photo.jpg` } },
  'a photo that was never uploaded': {
    fields: { photo_url: PHOTO_URL },
    documents: { [PHOTO_PATH]: null },
  },
  'another user’s photo': {
    fields: { photo_url: PHOTO_URL },
    documents: { [PHOTO_PATH]: { owner_id: 'otherParty' } },
  },
  'a suspended sender': { documents: { 'users/owner': buildUserFields({ status: 'suspended' }) } },
  'a mistyped status': { documents: { 'users/owner': buildUserFields({ status: 'suspnded' }) } },
  'a block by the recipient': { documents: BLOCK_BY_RECIPIENT },
  'a block by the sender': { documents: { 'blockLists/owner': { blocked_ids: ['otherParty'] } } },
  'a sender who is no member': { documents: buildConversation('group', ['otherParty']) },
  'a deleted recipient': { documents: buildConversation('direct', ['owner']) },
  'a third member in a direct chat': {
    documents: buildConversation('direct', ['otherParty', 'stranger', 'owner']),
  },
};

function buildRefusedUpdates(
  collectionName: string,
  path: string,
  fields: object,
  variants: Record<string, object>,
) {
  return Object.entries(variants).map(([title, changes]): RuleCase => ({
    collectionName,
    title: `update with ${title}`,
    uid: 'owner',
    documents: { ...BASE_DOCUMENTS, [path]: fields },
    sendRequest: (db) => updateDoc(doc(db, path), changes),
    isAllowed: false,
  }));
}

export const WRITE_CASES = [
  ...buildMessageCases(true, ALLOWED_MESSAGES),
  ...buildMessageCases(false, REFUSED_MESSAGES),
  ...buildRefusedUpdates(
    'notices',
    'notices/notice1',
    { user_id: 'owner', is_read: true },
    {
      'another recipient': { user_id: 'stranger' },
      'an unread mark': { is_read: false },
    },
  ),
  ...buildRefusedUpdates(
    'readMarkers',
    `${CONVERSATION_PATH}/readMarkers/owner`,
    { read_at: new Date(1000) },
    {
      'an earlier time': { read_at: new Date(999) },
      'a time that is no timestamp': { read_at: 'tomorrow' },
      'an extra field': { read_at: new Date(2000), text: 'Hello' },
    },
  ),
];
