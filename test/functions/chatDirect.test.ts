import type { ChatTrip } from '@ayari/domain/chat/documents';
import { LIMITS } from '@ayari/domain/limits';
import { describe, expect, test } from 'vitest';

import { openTripConversation } from '../../functions/src/chat/tripConversation';
import { runTransaction } from '../../functions/src/core/transaction';
import { consumeDailyQuota } from '../../functions/src/core/usage';
import { createChatUsers, createDirectChat, blockUser } from '../support/chat';
import { BOOKING_TRIP } from '../support/chatDocuments';
import { createTestServer } from '../support/testServer';

const RENTAL_TRIP: ChatTrip = {
  kind: 'rental',
  rental_id: 'rental1',
  car_name: 'Toyota Corolla',
  start_date: '2027-02-01',
  end_date: '2027-02-03',
};

async function setUpUsers() {
  const server = createTestServer();
  const users = await createChatUsers(server);
  const requestTrip = (trip: ChatTrip) =>
    runTransaction(server, (tx) =>
      openTripConversation(tx, { sender: users.amina, recipient: users.tunde, trip }),
    );
  return { server, requestTrip, ...users };
}

describe('openDirectChat', () => {
  test('two people who open a chat at once get one conversation', async () => {
    const { server, amina, tunde } = await setUpUsers();
    const [first, second] = await Promise.all([
      createDirectChat(server, amina, tunde),
      createDirectChat(server, tunde, amina),
    ]);
    expect(first.id).toBe(second.id);
    expect(await server.listDocuments('conversations')).toHaveLength(1);
  });

  test('an empty conversation is listed only for the person who opened it', async () => {
    const { server, amina, tunde } = await setUpUsers();
    const chat = await createDirectChat(server, amina, tunde);
    expect(await chat.findMembership(amina)).toMatchObject({
      title: 'Tunde Adeyemi',
      active_at: server.clock.now(),
    });
    expect(await chat.findMembership(tunde)).toMatchObject({
      title: 'Amina Bello',
      active_at: null,
    });
  });

  test('a blocking, a suspended and a missing user give the same refusal', async () => {
    const { server, amina, tunde } = await setUpUsers();
    await blockUser(server, tunde, amina);
    const suspended = await server.createUser({ status: 'suspended' });
    for (const user_id of [tunde.id, suspended.id, 'missing']) {
      await expect(server.call(amina.id, 'openDirectChat', { user_id })).rejects.toMatchObject({
        code: 'unavailable',
        params: {},
      });
    }
  });

  test('an existing conversation still opens for a blocked person', async () => {
    const { server, amina, tunde } = await setUpUsers();
    const chat = await createDirectChat(server, amina, tunde);
    await blockUser(server, tunde, amina);
    expect((await createDirectChat(server, amina, tunde)).id).toBe(chat.id);
  });

  test('a chat with oneself is refused', async () => {
    const { server, amina } = await setUpUsers();
    await expect(createDirectChat(server, amina, amina)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('the daily limit refuses a new chat', async () => {
    const { server, amina, tunde } = await setUpUsers();
    await runTransaction(server, async (tx) => {
      for (let count = 1; count < LIMITS.newChatsPerDay; count += 1) {
        await consumeDailyQuota(tx, amina.id, 'chats');
      }
    });
    await createDirectChat(server, amina, await server.createUser());
    await expect(createDirectChat(server, amina, tunde)).rejects.toMatchObject({
      code: 'too_many_chats_today',
      params: { max: 30 },
    });
  });
});

describe('openTripConversation', () => {
  test('the conversation is in both chat lists before any trigger runs', async () => {
    const { server, requestTrip, amina, tunde } = await setUpUsers();
    await requestTrip(BOOKING_TRIP);
    const listed = { last_message: { event: BOOKING_TRIP }, active_at: expect.any(Number) };
    expect(await server.listDocuments('memberships', { user_id: amina.id })).toMatchObject([
      { ...listed, has_unread: false },
    ]);
    expect(await server.listDocuments('memberships', { user_id: tunde.id })).toMatchObject([
      { ...listed, has_unread: true },
    ]);
  });

  test('later trips reuse the conversation, which names the latest of each kind', async () => {
    const { server, requestTrip, amina, tunde } = await setUpUsers();
    const chat = await createDirectChat(server, tunde, amina);
    await requestTrip(BOOKING_TRIP);
    await requestTrip(RENTAL_TRIP);
    expect(await server.listDocuments('conversations')).toMatchObject([
      { id: chat.id, ride_id: 'ride1', rental_id: 'rental1', trip: RENTAL_TRIP },
    ]);
    expect(await chat.listMessages()).toHaveLength(2);
  });

  test('it costs one read', async () => {
    const { server, requestTrip } = await setUpUsers();
    expect(await server.countDocuments(() => requestTrip(BOOKING_TRIP))).toMatchObject({
      readCount: 1,
    });
  });
});
