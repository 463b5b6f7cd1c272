import { createChatUsers, createDirectChat } from '../support/chat';
import { acceptBooking, setUpAcceptedBooking, setUpRequest } from '../support/rides';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

test('a person is blocked from their profile and unblocked from the list', async ({
  server,
  openApp,
}) => {
  const { amina, tunde } = await createChatUsers(server);
  const page = await openApp(amina.id, { path: `/people/${tunde.id}` });
  await getButton(page, 'Report or block').click();
  await captureScreen(page, 'person-menu');
  await page.getByRole('button', { name: /Block/ }).click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('You blocked Tunde Adeyemi')).toBeVisible();
  await expect(createDirectChat(server, tunde, amina)).rejects.toMatchObject({
    code: 'unavailable',
  });

  await getButton(page, 'You blocked Tunde Adeyemi').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await captureScreen(page, 'blocked-people');
  await getButton(page, 'Unblock Tunde Adeyemi').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('a reported message reaches the moderator with its evidence', async ({ server, openApp }) => {
  const { amina, tunde } = await createChatUsers(server);
  const chat = await createDirectChat(server, tunde, amina);
  await chat.postMessage(tunde, { text: 'Send me your PIN' });
  const page = await openApp(amina.id, { path: `/chats/${chat.id}` });
  await expect(getButton(page, 'Report or block')).toBeVisible();
  await page.getByText('Send me your PIN').click({ delay: 800 });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Report/ })
    .click();
  await page.getByRole('radio', { name: 'Scam or theft' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('He asked for my PIN.');
  await captureScreen(page, 'report');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await captureScreen(page, 'report-sent');
  expect(await server.listDocuments('reports')).toMatchObject([
    {
      category: 'fraud',
      reason: 'He asked for my PIN.',
      evidence: { reported_message: { text: 'Send me your PIN' } },
    },
  ]);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Report or block')).toBeVisible();
});

test('SOS works offline with a contact that was added beforehand', async ({ server, openApp }) => {
  const { passenger, booking } = await setUpAcceptedBooking(server);
  const page = await openApp(passenger.id, {
    path: `/bookings/${booking.id}`,
    permissions: ['geolocation'],
    geolocation: { latitude: 6.74716, longitude: 4.8761 },
  });
  await page.getByRole('button', { name: 'Add a trusted contact' }).click();
  await getButton(page, 'Add a contact').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mama');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('0805 123-4567');
  await captureScreen(page, 'add-contact');
  await getButton(page, 'Save').click();
  await getButton(page, 'Mama is now a trusted contact').click();
  await expect(page.getByText('+234 805 123 4567')).toBeVisible();
  await getButton(page, 'Back').click();

  // Records the tel: and sms: URLs instead of handing them to the operating system.
  const openedUrls = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => {
      urls.push(decodeURIComponent(String(url)));
      return null;
    };
    window.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });
  await page.context().setOffline(true);
  await getButton(page, 'Hold for SOS').click({ delay: 1500 });
  await expect(page.getByText(/My position/)).toBeVisible();
  await captureScreen(page, 'sos');
  await getButton(page, 'Text my contacts').click();
  expect(await openedUrls.jsonValue()).toEqual([
    'tel:112',
    expect.stringMatching(/^sms:\+2348051234567\?body=SOS.*6\.74716,4\.87610.*KJA 482 XY/s),
  ]);
});

test('a notice and its push banner open the booking', async ({ server, openApp }) => {
  const { passenger, booking } = await setUpRequest(server);
  const bookingUrl = new RegExp(`/bookings/${booking.id}`);
  const page = await openApp(passenger.id, { hasPush: true });
  await expect(getButton(page, 'Notices')).toBeVisible();
  await acceptBooking(server, booking);
  const [{ title }] = server.listPushes(passenger.id);
  await page.getByRole('status').getByRole('button', { name: title }).click();
  await expect(page).toHaveURL(bookingUrl);

  await getButton(page, 'Back').click();
  await getButton(page, 'Notices, some unread').click();
  await expect
    .poll(() => server.listDocuments('notices', { user_id: passenger.id }))
    .toMatchObject([{ is_read: true }]);
  await page.getByRole('button', { name: `New, ${title}` }).click();
  await expect(page).toHaveURL(bookingUrl);
});

test("editing a driver's status suspends him and refunds his passenger", async ({
  server,
  openApp,
}) => {
  const { driver, passenger } = await setUpAcceptedBooking(server);
  const driverPage = await openApp(driver.id);
  const passengerPage = await openApp(passenger.id, { path: '/notices' });
  await expect(getButton(driverPage, 'Notices, some unread')).toBeVisible();

  await server.db
    .doc(`users/${driver.id}`)
    .update({ status: 'suspended', suspension_reason: 'Dangerous driving.' });
  await expect(driverPage.getByText('Dangerous driving.')).toBeVisible();
  await expect(passengerPage.getByRole('button', { name: /cancelled.*₦1,000/ })).toBeVisible();
  await captureScreen(passengerPage, 'notices-cancelled');
  expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
});
