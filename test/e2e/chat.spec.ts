import type { Page } from '@playwright/test';

import { getMessages } from '../../functions/src/chat/conversations';
import { createChatUsers, createDirectChat, blockUser } from '../support/chat';
import { buildMessage } from '../support/chatDocuments';
import { createPlainImage } from '../support/photos';
import { offerRide } from '../support/rides';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

async function selectMember(page: Page, searchText: string, name: string) {
  await page.getByRole('textbox', { name: 'Search by name' }).fill(searchText);
  await page.getByRole('checkbox', { name }).click();
}

test('acceptance 12: a booking puts a conversation in both chat lists', async ({
  server,
  openApp,
}) => {
  const { amina, tunde } = await createChatUsers(server);
  const ride = await offerRide(server, tunde.id);
  await server.fundWallet(amina.id, 1000, 'NGN');
  const passengerPage = await openApp(amina.id, { path: `/rides/${ride.id}` });
  const driverPage = await openApp(tunde.id, { path: '/chats' });
  await expect(driverPage.getByText('No chats yet')).toBeVisible();
  await captureScreen(driverPage, 'chat-list-empty');

  await getButton(passengerPage, 'Book').click();
  await getButton(passengerPage, 'Request to book').click();
  await passengerPage.waitForURL(/bookings/);
  await passengerPage.goto('/chats');

  await expect(getButton(driverPage, /Amina Bello asked to book 1 seat.*1 unread/)).toBeVisible();
  await getButton(passengerPage, /Tunde Adeyemi.*You asked to book 1 seat/).click();
  await getButton(passengerPage, 'Where shall we meet?').click();
  await getButton(driverPage, /Where shall we meet.*2 unread/).click();
  await expect(passengerPage.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
  await sendText(driverPage, 'At Ojota motor park, by the main gate. I drive a silver Corolla.');
  await expect(getButton(passengerPage, /^At Ojota/)).toBeVisible();
  await captureScreen(passengerPage, 'chat-room-trip');
});

test('Message driver opens a chat, which a block from its header closes', async ({
  server,
  openApp,
}) => {
  const { amina, tunde } = await createChatUsers(server);
  const ride = await offerRide(server, tunde.id);
  const page = await openApp(amina.id, { path: `/rides/${ride.id}` });
  await getButton(page, 'Message driver').click();
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'chat-room-empty');

  await getButton(page, 'Report or block').click();
  await getButton(page, /^Block/).click();
  await getButton(page, 'Block').last().click();

  await expect(page.getByText('You blocked this person')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
});

test('three people share a photo in a group, which a removed member loses', async ({
  server,
  openApp,
}) => {
  const { amina, ngozi } = await createChatUsers(server);
  const adminPage = await openApp(amina.id, { path: '/chats/new-group' });
  await adminPage.getByRole('textbox', { name: 'Group name' }).fill('Friday to Ibadan');
  await selectMember(adminPage, 'ADE tun', 'Tunde Adeyemi');
  await selectMember(adminPage, 'oká', 'Ngozi Okafor');
  await captureScreen(adminPage, 'chat-new-group');
  await getButton(adminPage, 'Create group').click();

  await getButton(adminPage, 'Send a photo').click();
  const fileChooser = adminPage.waitForEvent('filechooser');
  await getButton(adminPage, 'Choose from gallery').click();
  const buffer = await createPlainImage(800, 600).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'gate.jpg', mimeType: 'image/jpeg', buffer });
  await sendText(adminPage, 'We meet here at 7.');

  const memberPage = await openApp(ngozi.id, { path: '/chats' });
  await expect(getButton(memberPage, /Amina: We meet here at 7.*2 unread/)).toBeVisible();
  await getButton(memberPage, /Friday to Ibadan/).click();
  await expect(getButton(memberPage, /Amina Bello.*Photo/)).toBeVisible();
  await captureScreen(memberPage, 'chat-room-group');
  await getButton(memberPage, /Amina Bello.*Photo/).click();
  await expect(memberPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await getButton(memberPage, 'Close').click();

  await getButton(adminPage, /Friday to Ibadan/).click();
  await expect(getButton(adminPage, /Ngozi Okafor/)).toBeVisible();
  await getButton(adminPage, /Ngozi Okafor/).click();
  await getButton(adminPage, 'Remove from group').click();
  await getButton(adminPage, 'Remove').click();
  await expect(memberPage.getByText('You’re not in this chat')).toBeVisible();
});

test('a message that was not sent survives a reload and is retried', async ({
  server,
  openApp,
}) => {
  const { amina, tunde } = await createChatUsers(server);
  const page = await openApp(amina.id, { path: '/chats/new' });
  await page.getByRole('textbox', { name: 'Search by name' }).fill('tun');
  await expect(getButton(page, /Tunde Adeyemi/)).toBeVisible();
  await captureScreen(page, 'chat-new');
  const chat = await createDirectChat(server, tunde, amina);
  await blockUser(server, tunde, amina);
  await getButton(page, /Tunde Adeyemi/).click();
  await sendText(page, 'Are we still on for Friday?');
  await expect(page.getByRole('alert')).toHaveText('Not sent');

  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('Not sent');
  await captureScreen(page, 'chat-room-not-sent');
  await server.call(tunde.id, 'unblockUser', { user_id: amina.id });
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  expect(await chat.listMessages()).toMatchObject([{ text: 'Are we still on for Friday?' }]);
});

test('messages written offline arrive once and in order when the signal returns', async ({
  server,
  openApp,
}) => {
  const { amina, tunde } = await createChatUsers(server);
  const chat = await createDirectChat(server, amina, tunde);
  const page = await openApp(amina.id, { path: `/chats/${chat.id}` });
  await expect(page.getByText('Say hello')).toBeVisible();
  const texts = ['Leaving now', 'Past Sagamu', 'No signal here'];

  await page.context().setOffline(true);
  for (const text of texts) await sendText(page, text);
  await expect(getButton(page, 'Retry')).toHaveCount(3);
  await captureScreen(page, 'chat-room-offline');
  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toHaveCount(3);
  const { docs } = await getMessages(server.db, chat.id).orderBy('created_at').get();
  expect(docs.map((snapshot) => snapshot.data().text)).toEqual(texts);
});

test('a room downloads 30 messages, and earlier ones on scroll', async ({ server, openApp }) => {
  const { amina, tunde } = await createChatUsers(server);
  const chat = await createDirectChat(server, amina, tunde);
  const batch = server.db.batch();
  for (let index = 1; index <= 35; index += 1) {
    const message = buildMessage({
      id: `message${index}`,
      sender_id: tunde.id,
      text: `Line ${index}.`,
      created_at: Date.now() - index * 1000,
    });
    batch.set(getMessages(server.db, chat.id).doc(message.id), message);
  }
  await batch.commit();
  const page = await openApp(amina.id, { path: `/chats/${chat.id}` });

  await expect(getButton(page, /^Line \d+\./)).toHaveCount(30);
  await getButton(page, /^Line 30\./).scrollIntoViewIfNeeded();
  await expect(getButton(page, /^Line \d+\./)).toHaveCount(35);
});
