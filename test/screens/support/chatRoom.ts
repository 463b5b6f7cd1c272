import type { Membership, Message } from '@ayari/domain/chat/documents';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMembership } from '../../support/chatDocuments';
import { buildUser } from '../../support/users';
import { backend, type Responses } from './backend';
import { renderScreen } from './renderApp';

export const AMINA = buildUser({ id: 'amina', display_name: 'Amina Bello' });
export const GROUP_MEMBERSHIP = buildMembership({
  kind: 'group',
  title: 'Road crew',
  peer_id: null,
});

const MESSAGES_PATH = 'conversations/room/messages/';

interface RoomOptions {
  membership?: Membership;
  /** Newest first. */
  messages?: Message[];
  documents?: Record<string, object | undefined>;
  responses?: Responses;
}

export function toMessageDocuments(messages: Message[]) {
  return Object.fromEntries(messages.map((message) => [MESSAGES_PATH + message.id, message]));
}

export async function renderRoom({
  membership = buildMembership(),
  messages = [],
  documents,
  responses,
}: RoomOptions = {}) {
  await renderScreen(
    'ChatRoom',
    { conversationId: 'room' },
    {
      user: AMINA,
      responses,
      documents: {
        [`memberships/${membership.id}`]: membership,
        ...documents,
        ...toMessageDocuments(messages),
      },
    },
  );
  await advanceTime();
}

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

/** In the order of writing. */
export function listStoredMessages() {
  return Object.entries(backend.documents).flatMap(([path, fields]) =>
    path.startsWith(MESSAGES_PATH) ? [fields] : [],
  );
}
