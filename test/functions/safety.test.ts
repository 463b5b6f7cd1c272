import { LIMITS } from '@ayari/domain/limits';
import { getPhotoId } from '@ayari/domain/photos/photoUrl';
import { beforeEach, describe, expect, test } from 'vitest';

import { blockUser, createChatUsers, createDirectChat, createGroupChat } from '../support/chat';
import { uploadTestPhoto } from '../support/photos';
import { setUpRental } from '../support/rentals';
import { setUpAcceptedBooking } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

const MAMA = { name: 'Mama', phone: '+254712345670' };

let server: TestServer;
let amina, tunde, ngozi;
beforeEach(async () => {
  server = createTestServer();
  ({ amina, tunde, ngozi } = await createChatUsers(server));
});

const addContact = (contact) => server.call(amina.id, 'addTrustedContact', contact);
const listContacts = async () => (await server.getDocument('trustedContacts', amina.id)).contacts;

async function sendReport(overrides = {}, reporter = amina) {
  const { report_id } = await server.call(reporter.id, 'reportUser', {
    user_id: tunde.id,
    conversation_id: null,
    message_id: null,
    category: 'harassment',
    details: 'He keeps writing.',
    also_block: false,
    ...overrides,
  });
  return server.getDocument('reports', report_id);
}

async function deleteAccount(user) {
  await server.updateDocument('users', user.id, {
    status: 'deleted',
    deleted_at: server.clock.now(),
  });
}

describe('trusted contacts', () => {
  test('a contact is stored with a cleaned name', async () => {
    await addContact({ ...MAMA, name: '  Mama \n' });
    expect(await listContacts()).toEqual([MAMA]);
  });

  test('removing a contact keeps the others', async () => {
    const brother = { name: 'Musa', phone: '+254712345671' };
    await addContact(MAMA);
    await addContact(brother);
    await server.call(amina.id, 'removeTrustedContact', { phone: MAMA.phone });
    expect(await listContacts()).toEqual([brother]);
  });

  test('a duplicate number is refused with the saved name', async () => {
    await addContact(MAMA);
    await expect(addContact({ ...MAMA, name: 'Mum' })).rejects.toMatchObject({
      code: 'contact_exists',
      params: { name: 'Mama' },
    });
  });

  test("the user's own number is refused", async () => {
    await expect(addContact({ name: 'Me', phone: amina.phone })).rejects.toMatchObject({
      code: 'contact_is_own_number',
    });
  });

  test('a contact past the limit is refused', async () => {
    for (let index = 1; index <= LIMITS.trustedContacts; index++) {
      await addContact({ name: `Friend ${index}`, phone: `+25471234567${index}` });
    }
    await expect(addContact(MAMA)).rejects.toMatchObject({
      code: 'too_many_contacts',
      params: { max: 5 },
    });
  });
});

describe('blocks', () => {
  test('blocking twice stores the person once, with their name', async () => {
    await blockUser(server, amina, tunde);
    await blockUser(server, amina, tunde);
    expect(await server.getDocument('blockLists', amina.id)).toEqual({
      id: amina.id,
      blocked_ids: [tunde.id],
      blocked_people: [{ id: tunde.id, name: 'Tunde Adeyemi' }],
    });
  });

  test('unblocking keeps the other blocks', async () => {
    await blockUser(server, amina, tunde);
    await blockUser(server, amina, ngozi);
    await server.call(amina.id, 'unblockUser', { user_id: tunde.id });
    expect((await server.getDocument('blockLists', amina.id)).blocked_ids).toEqual([ngozi.id]);
  });

  test('the blocked person cannot lift the block', async () => {
    await blockUser(server, amina, tunde);
    await server.call(tunde.id, 'unblockUser', { user_id: amina.id });
    await expect(createDirectChat(server, tunde, amina)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('blocking oneself is refused', async () => {
    await expect(blockUser(server, amina, amina)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a block past the limit is refused', async () => {
    const people = Array.from({ length: LIMITS.blockedPeople }, (_, index) => ({
      id: `u${index}`,
      name: '',
    }));
    await server.db.doc(`blockLists/${amina.id}`).set({ blocked_people: people });
    await expect(blockUser(server, amina, tunde)).rejects.toMatchObject({
      code: 'too_many_blocks',
    });
  });

  test('a block does not cancel a booking', async () => {
    const { passenger, driver, booking } = await setUpAcceptedBooking(server);
    await blockUser(server, passenger, driver);
    expect(await server.getDocument('bookings', booking.id)).toEqual(booking);
  });
});

describe('reports', () => {
  test('a report has its category, status, names and context', async () => {
    expect(await sendReport()).toMatchObject({
      category: 'harassment',
      status: 'open',
      reporter_name: 'Amina Bello',
      target_name: 'Tunde Adeyemi',
      reason: 'He keeps writing.',
      context_path: `users/${tunde.id}`,
      evidence: { messages: [], latest_trip: null },
    });
  });

  test('a report from a profile copies the direct messages', async () => {
    const chat = await createDirectChat(server, amina, tunde);
    await chat.postMessage(tunde, { text: 'Where do you live?' });
    expect((await sendReport()).evidence.messages).toMatchObject([
      { sender_name: 'Tunde Adeyemi', text: 'Where do you live?' },
    ]);
  });

  test('a report of a chat copies its newest page, oldest first', async () => {
    const chat = await createDirectChat(server, amina, tunde);
    const texts = Array.from({ length: LIMITS.pageSize + 1 }, (_, index) => `Message ${index}`);
    for (const text of texts) await chat.postMessage(tunde, { text });
    const { evidence } = await sendReport({ conversation_id: chat.id });
    expect(evidence.messages).toMatchObject(texts.slice(1).map((text) => ({ text })));
  });

  test('a report of a message copies it with the messages before it', async () => {
    const chat = await createGroupChat(server, ngozi, [amina, tunde]);
    await chat.postMessage(ngozi, { text: 'Before' });
    const message = await chat.postMessage(tunde, { text: 'Reported' });
    await chat.postMessage(tunde, { text: 'After' });
    expect(await sendReport({ conversation_id: chat.id, message_id: message.id })).toMatchObject({
      context_path: `conversations/${chat.id}/messages/${message.id}`,
      evidence: {
        reported_message: { text: 'Reported' },
        messages: [{ text: 'Before' }, { text: 'Reported' }],
      },
    });
  });

  test('a report names the latest booking, with the plate', async () => {
    const { passenger, driver, booking } = await setUpAcceptedBooking(server);
    const { evidence } = await sendReport({ user_id: driver.id }, passenger);
    expect(evidence.latest_trip).toMatchObject({
      booking_id: booking.id,
      route: 'Lagos → Benin City',
      status: 'accepted',
      plate: 'KJA 482 XY',
    });
  });

  test('a report names the latest rental, with the plate', async () => {
    const { borrower, owner, rental } = await setUpRental(server, 'active');
    const { evidence } = await sendReport({ user_id: borrower.id }, owner);
    expect(evidence.latest_trip).toMatchObject({
      rental_id: rental.id,
      status: 'active',
      plate: 'KJA 482 XY',
    });
  });

  test("a reported profile photo outlives its owner's account", async () => {
    const photoUrl = await uploadTestPhoto(server, tunde.id);
    await server.updateDocument('users', tunde.id, { photo_url: photoUrl });
    const report = await sendReport();
    await deleteAccount(tunde);
    expect(await server.getDocument('photos', getPhotoId(photoUrl))).toMatchObject({
      used_by: [`reports/${report.id}`],
      due_at: null,
    });
  });

  test('a non-member cannot copy a conversation into a report', async () => {
    const chat = await createDirectChat(server, ngozi, tunde);
    await expect(sendReport({ conversation_id: chat.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a message cannot be attributed to someone who did not send it', async () => {
    const chat = await createGroupChat(server, ngozi, [amina, tunde]);
    const message = await chat.postMessage(ngozi);
    await expect(
      sendReport({ conversation_id: chat.id, message_id: message.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('also_block blocks the reported person', async () => {
    await sendReport({ also_block: true });
    expect((await server.getDocument('blockLists', amina.id)).blocked_ids).toEqual([tunde.id]);
  });

  test('the reported person is not notified', async () => {
    await sendReport({ also_block: true });
    expect(await server.listDocuments('notices', { user_id: tunde.id })).toEqual([]);
  });

  test('a report past the daily limit is refused', async () => {
    for (let count = 0; count < LIMITS.reportsPerDay; count++) await sendReport();
    await expect(sendReport()).rejects.toMatchObject({
      code: 'too_many_reports_today',
      params: { max: 20 },
    });
  });
});

describe('account deletion', () => {
  test("the user's contacts and block list are deleted", async () => {
    await addContact(MAMA);
    await blockUser(server, amina, tunde);
    await deleteAccount(amina);
    expect(await server.listDocuments('trustedContacts')).toEqual([]);
    expect(await server.listDocuments('blockLists')).toEqual([]);
  });

  test("another person's block list loses the user's name", async () => {
    await blockUser(server, amina, tunde);
    await deleteAccount(tunde);
    expect((await server.getDocument('blockLists', amina.id)).blocked_people).toEqual([
      { id: tunde.id, name: '' },
    ]);
  });
});
