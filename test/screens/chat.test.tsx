import { toProfile } from '@ayari/domain/accounts/profiles';
import { DAY_MS } from '@ayari/domain/time/durations';
import { fireEvent, screen } from '@testing-library/react-native';

import { MessageBubble } from '../../src/components/chat/MessageBubble';
import { BOOKING_TRIP, buildMembership, buildMessage } from '../support/chatDocuments';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { listCallInputs } from './support/backend';
import {
  advanceTime,
  AMINA,
  GROUP_MEMBERSHIP,
  listStoredMessages,
  pressButton,
  renderRoom,
  toMessageDocuments,
} from './support/chatRoom';
import { firestoreMock } from './support/firestoreMock';
import { getCurrentRoute, renderScreen, setDocuments, setOnline } from './support/renderApp';

jest.mock('../../src/components/chat/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('../../src/components/chat/MessageBubble').MessageBubble,
  ),
}));

const TUNDE_PROFILE = {
  'profiles/tunde': toProfile(buildUser({ id: 'tunde', display_name: 'Túndé Adeyemi' })),
};
const BLOCK_LIST = { 'blockLists/amina': { blocked_ids: ['tunde'] } };

function renderChatList(membership, documents = {}) {
  return renderScreen(
    'Tabs',
    { screen: 'Chat' },
    { user: AMINA, documents: { [`memberships/${membership.id}`]: membership, ...documents } },
  );
}

describe('the chat list', () => {
  test('shows the last message and the unread count', async () => {
    await renderChatList(
      buildMembership({ last_message: buildMessage(), unread_times_ms: [1, 2], has_unread: true }),
    );
    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
  });

  test('hides the preview of a blocked person’s group message', async () => {
    await renderChatList({ ...GROUP_MEMBERSHIP, last_message: buildMessage() }, BLOCK_LIST);
    expect(await screen.findByText('Message hidden')).toBeOnTheScreen();
  });

  test('opens an unsaved room offline, with its last message', async () => {
    await renderChatList(buildMembership({ last_message: buildMessage() }));
    await setOnline(false);
    await pressButton(/Tunde Adeyemi/);
    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('the chat room', () => {
  test('renders only the new row when a message joins 500 others', async () => {
    const messages = Array.from({ length: 500 }, (_, index) =>
      buildMessage({ id: `old${index}`, created_at: START_MS - 1000 - index }),
    );
    await renderRoom({ messages });
    while (screen.queryByText('Show earlier messages')) await pressButton('Show earlier messages');
    jest.mocked(MessageBubble).mockClear();
    await setDocuments(toMessageDocuments([buildMessage({ id: 'new', created_at: START_MS })]));
    expect(jest.mocked(MessageBubble).mock.calls.map(([props]) => props.message.id)).toEqual([
      'new',
    ]);
  });

  test('separates days', async () => {
    await renderRoom({
      messages: [
        buildMessage({ created_at: START_MS }),
        buildMessage({ id: 'older', created_at: START_MS - DAY_MS }),
      ],
    });
    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('ticks a message as read once every other member has read it', async () => {
    const message = buildMessage({ sender_id: 'amina' });
    const buildMarker = (uid, read_at) => ({
      [`conversations/room/readMarkers/${uid}`]: { read_at },
    });
    await renderRoom({
      membership: GROUP_MEMBERSHIP,
      messages: [message],
      documents: { ...buildMarker('tunde', 0), ...buildMarker('ngozi', message.created_at) },
    });
    expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
    await setDocuments(buildMarker('tunde', message.created_at));
    expect(screen.getByLabelText('Read')).toBeOnTheScreen();
  });

  test('moves the read marker to the newest received message', async () => {
    const message = buildMessage();
    await renderRoom({ messages: [message] });
    expect(firestoreMock.updateDoc).toHaveBeenCalledWith(
      expect.objectContaining({ path: 'conversations/room/readMarkers/amina' }),
      { read_at: new Date(message.created_at) },
    );
  });

  test('sends a quick reply in a trip’s chat', async () => {
    await renderRoom({
      messages: [buildMessage({ text: '', event: BOOKING_TRIP })],
      documents: { 'conversations/room': { trip: BOOKING_TRIP } },
    });
    await pressButton('I’m on my way');
    expect(listStoredMessages().at(-1)).toMatchObject({ text: 'I’m on my way' });
  });

  test('hides a blocked person’s messages in a group', async () => {
    const messages = [
      buildMessage(),
      buildMessage({
        id: 'other',
        sender_id: 'ngozi',
        sender_name: 'Ngozi Okafor',
        text: 'Morning',
      }),
    ];
    await renderRoom({ membership: GROUP_MEMBERSHIP, messages, documents: BLOCK_LIST });
    expect(screen.getByText('Ngozi Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Hello')).toBeNull();
  });

  test('reports a message after a long press', async () => {
    await renderRoom({ messages: [buildMessage()], documents: TUNDE_PROFILE });
    fireEvent(screen.getByText('Hello'), 'longPress');
    await pressButton('Report message');
    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { userId: 'tunde', conversationId: 'room', messageId: 'message1' },
    });
  });

  test('closes when the user is removed from the group', async () => {
    await renderRoom({ membership: GROUP_MEMBERSHIP, messages: [buildMessage()] });
    await setDocuments({ [`memberships/${GROUP_MEMBERSHIP.id}`]: undefined });
    expect(screen.getByText('You’re not in this chat')).toBeOnTheScreen();
  });
});

test('New chat opens a conversation with a search result', async () => {
  await renderScreen('NewChat', undefined, {
    user: AMINA,
    documents: TUNDE_PROFILE,
    responses: { openDirectChat: { conversation_id: 'room' } },
  });
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'ADE tun');
  fireEvent.press(await screen.findByText('Túndé Adeyemi'));
  await advanceTime();
  expect(getCurrentRoute()).toMatchObject({ name: 'ChatRoom', params: { conversationId: 'room' } });
});

test('New group asks for a member before it calls the server', async () => {
  await renderScreen('NewGroup', undefined, { user: AMINA });
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Road crew');
  await pressButton('Create group');
  expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
  expect(listCallInputs('createGroup')).toEqual([]);
});

test('New group starts empty after a group was created', async () => {
  const options = {
    user: AMINA,
    documents: { 'memberships/room_amina': buildMembership() },
    responses: { createGroup: { conversation_id: 'group1' } },
  };
  await renderScreen('NewGroup', undefined, options);
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Road crew');
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Create group');
  screen.unmount();
  await renderScreen('NewGroup', undefined, options);
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('');
});

describe('group management', () => {
  function renderGroupScreen(name: 'ChatDetails' | 'AddGroupMembers', admin_id: string) {
    const documents = {
      ...TUNDE_PROFILE,
      [`memberships/${GROUP_MEMBERSHIP.id}`]: GROUP_MEMBERSHIP,
      'conversations/room': {
        kind: 'group',
        name: 'Road crew',
        member_ids: ['amina', 'tunde'],
        admin_id,
      },
    };
    return renderScreen(name, { conversationId: 'room' }, { user: AMINA, documents });
  }

  test.each([
    ['amina', 1],
    ['tunde', 0],
  ])('with %s as the admin, Amina has %i Rename rows', async (adminId, expected) => {
    await renderGroupScreen('ChatDetails', adminId);
    await screen.findByText('2 members');
    expect(screen.queryAllByText('Rename group')).toHaveLength(expected);
  });

  test('a member cannot be selected for adding', async () => {
    await renderGroupScreen('AddGroupMembers', 'amina');
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'tunde');
    expect(await screen.findByRole('checkbox')).toBeDisabled();
  });
});
