import { DAY_MS } from '@ayari/domain/time/durations';
import { act, screen } from '@testing-library/react-native';

import { sendReadNotices } from '../../src/services/notices';
import { START_MS } from '../support/startTime';
import { AMINA, pressButton } from './support/chatRoom';
import { getCurrentRoute, renderScreen, setDocuments } from './support/renderApp';

jest.mock('../../src/services/notices');

function buildNotice(overrides = {}) {
  return {
    user_id: AMINA.id,
    kind: 'rating_received',
    params: { name: 'Tunde' },
    target: { type: 'profile', id: AMINA.id },
    is_read: false,
    created_at: START_MS,
    ...overrides,
  };
}

const renderInbox = (documents) => renderScreen('Notices', undefined, { user: AMINA, documents });

test('notices are grouped by day, newest first', async () => {
  await renderInbox({
    'notices/n1': buildNotice({ created_at: START_MS - DAY_MS }),
    'notices/n2': buildNotice(),
  });
  const headings = screen.getAllByText(/^(Today|Yesterday)$/);
  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('opening the inbox marks only the unread notices', async () => {
  await renderInbox({ 'notices/n1': buildNotice({ is_read: true }), 'notices/n2': buildNotice() });
  expect(jest.mocked(sendReadNotices).mock.calls).toEqual([[['n2']]]);
});

test('a notice stays highlighted after it is marked as read', async () => {
  await renderInbox({ 'notices/n1': buildNotice() });
  await setDocuments({ 'notices/n1': buildNotice({ is_read: true }) });
  expect(screen.getByRole('button', { name: /^New, / })).toBeOnTheScreen();
});

test.each([
  ['ride', 'RideDetail', 'rideId'],
  ['offer', 'ManageRide', 'rideId'],
  ['booking', 'Booking', 'bookingId'],
  ['rental', 'Rental', 'rentalId'],
  ['receipt', 'Receipt', 'walletTxId'],
  ['conversation', 'ChatRoom', 'conversationId'],
  ['profile', 'PublicProfile', 'userId'],
])('a target of type %s opens %s', async (type, name, idParam) => {
  await renderInbox({ 'notices/n1': buildNotice({ target: { type, id: 'target1' } }) });
  await pressButton(/Tunde rated you/);
  expect(getCurrentRoute()).toMatchObject({ name, params: { [idParam]: 'target1' } });
});

describe('a push while a chat room is open', () => {
  async function receivePush(conversationId: string) {
    const register = jest.fn(() => () => {});
    await renderScreen(
      'ChatRoom',
      { conversationId: 'room' },
      { setup: { pushNotifier: { register } } },
    );
    const onPush = register.mock.lastCall?.[1];
    await act(async () =>
      onPush({
        title: 'Tunde',
        body: 'I am at the gate',
        target: { type: 'conversation', id: conversationId },
      }),
    );
  }

  test('shows no banner for that room', async () => {
    await receivePush('room');
    expect(screen.queryByText(/I am at the gate/)).toBeNull();
  });

  test('shows a banner that opens another room', async () => {
    await receivePush('other');
    await pressButton(/I am at the gate/);
    expect(getCurrentRoute()).toMatchObject({ params: { conversationId: 'other' } });
  });
});
