import type { Page } from '@playwright/test';
import { getIncorrectCode, getLatestCode, NEW_PHONE } from '../support/accounts';
import { createPlainImage } from '../support/photos';
import { completeRide, setUpAcceptedBooking } from '../support/rides';
import type { AppServer } from './support/appServer';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getTextbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

async function submitPhone(page: Page, phone: string) {
  await getTextbox(page, 'Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Enter your code')).toBeVisible();
}

async function signInByPhone(page: Page, server: AppServer, phone: string) {
  await getButton(page, 'Continue with phone').click();
  await submitPhone(page, phone);
  await getTextbox(page, 'Code').fill(getLatestCode(server, phone));
}

async function selectGenderAndTown(page: Page) {
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: 'Home town' }).click();
  await page.getByRole('button', { name: 'Ibadan' }).click();
}

async function pressAndConfirm(page: Page, label: string, confirmLabel = label) {
  await getButton(page, label).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmLabel }).click();
}

test('acceptance 1: a new account gets Profile setup, and Home only once it is saved', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(getHeading(page, 'Ayari')).toBeVisible();
  await getButton(page, 'Continue with phone').click();
  await submitPhone(page, '0802 123 4567');
  const code = getLatestCode(server, NEW_PHONE);
  await getTextbox(page, 'Code').fill(getIncorrectCode(code));
  await expect(page.getByText('Tries left: 4')).toBeVisible();
  await captureScreen(page, 'sign-in-code');
  await getTextbox(page, 'Code').fill(code);
  await expect(getTextbox(page, 'Phone number')).toHaveValue('802 123 4567');

  await page.goto('/');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose a town from the list.')).toBeVisible();
  await expect(getTab(page, 'Home')).toHaveCount(0);
  await captureScreen(page, 'profile-setup-errors');

  await getTextbox(page, 'Name').fill('Chioma Eze');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByText('Choose from gallery').click();
  const uploadResponse = page.waitForResponse(
    (response) => response.url().endsWith('/uploadPhoto') && response.status() === 200,
  );
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPlainImage().jpeg().toBuffer(),
  });
  await uploadResponse;
  await selectGenderAndTown(page);
  await getButton(page, 'Save').click();
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  expect(await server.listDocuments('users')).toMatchObject([
    { display_name: 'Chioma Eze', verified_phone: NEW_PHONE, photo_url: expect.any(String) },
  ]);
});

test('a Google user who verifies a number signs in either way to one account', async ({
  server,
  openApp,
}) => {
  server.setBehavior('googleSignIn', 'fail');
  const page = await openApp(null);
  await getButton(page, 'Continue with Google').click();
  await expect(page.getByText('Google sign-in didn’t finish')).toBeVisible();
  server.setBehavior('googleSignIn', 'succeed');
  await getButton(page, 'Retry').click();
  await expect(getTextbox(page, 'Name')).toHaveValue('Zainab Yusuf');
  await getTextbox(page, 'Phone number').fill(NEW_PHONE);
  await selectGenderAndTown(page);
  await getButton(page, 'Save').click();

  await getTab(page, 'Profile').click();
  await page.getByRole('button', { name: 'Verify phone' }).click();
  await submitPhone(page, NEW_PHONE);
  await getTextbox(page, 'Code').fill(getLatestCode(server, NEW_PHONE));
  await expect(getHeading(page, 'Your number is verified')).toBeVisible();
  await captureScreen(page, 'phone-verified');
  await getButton(page, 'Done').click();

  await pressAndConfirm(page, 'Sign out');
  await signInByPhone(page, server, NEW_PHONE);
  await getTab(page, 'Profile').click();
  await expect(getHeading(page, 'Zainab Yusuf')).toBeVisible();
});

test('the session, a profile edit and the language survive a reload', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({
    rating_avg: 4.8,
    rating_count: 23,
    trips_completed: 31,
    trips_cancelled: 1,
  });
  const page = await openApp(user.id, { path: '/profile' });
  await expect(getHeading(page, 'Amina Bello')).toBeVisible();
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Name').fill('Amina Bello-Ọláwálé');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Language' }).click();
  await captureScreen(page, 'profile-language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(async () => (await server.getDocument('users', user.id)).language).toBe('fr');

  await page.reload();

  await expect(getHeading(page, 'Amina Bello-Ọláwálé')).toBeVisible();
  await expect(page.getByText('Trajets effectués')).toBeVisible();
});

test('after an offline sign-out, a second person sees nothing of the first', async ({
  server,
  openApp,
}) => {
  const first = await server.createUser({ display_name: 'Amina Bello' });
  const second = await server.createUser({ display_name: 'Tunde Adeyemi', gender: 'male' });
  await server.fundWallet(first.id, 73_519, 'NGN');
  const page = await openApp(first.id, { path: '/wallet' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(`${first.id}_NGN`);

  await getTab(page, 'Profile').click();
  await page.context().setOffline(true);
  await pressAndConfirm(page, 'Sign out');
  await expect(getButton(page, 'Continue with phone')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`Amina|${first.id}`));

  await page.context().setOffline(false);
  await signInByPhone(page, server, second.phone);
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await getTab(page, 'Wallet').click();
  await expect(page.getByText('₦0', { exact: true })).toBeVisible();
  await expect(page.getByText(/Amina|73,519/)).toHaveCount(0);
});

test('a rating appears on the public profile at once', async ({ server, openApp }) => {
  const { driver, passenger, ride, booking } = await setUpAcceptedBooking(server);
  await completeRide(server, ride);
  const page = await openApp(passenger.id, {
    path: `/people/${driver.id}/rate/booking/${booking.id}`,
  });
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getTextbox(page, 'Comment (optional)').fill('Left on time and drove with care.');
  await getButton(page, 'Send rating').click();
  await expect(getTab(page, 'Home')).toBeVisible();

  await page.goto(`/people/${driver.id}`);

  await expect(page.getByRole('img', { name: 'Rated 4.0 out of 5, 1 rating' })).toBeVisible();
  await expect(page.getByText('Left on time and drove with care.')).toBeVisible();
});

test('the deletion link leads through sign-in to a deleted account', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await server.fundWallet(user.id, 40, 'NGN');
  const page = await openApp(null, { path: '/delete-account' });
  await signInByPhone(page, server, user.phone);
  await expect(page.getByText('This can’t be undone')).toBeVisible();

  await pressAndConfirm(page, 'Delete my account', 'Delete for good');
  await expect(page.getByText('Give up ₦40?')).toBeVisible();
  await getButton(page, 'Give it up and delete').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await server.getDocument('users', user.id)).toMatchObject({
    status: 'deleted',
    phone: '',
  });
  await signInByPhone(page, server, user.phone);
  await expect(getHeading(page, 'Set up your profile')).toBeVisible();
});

test('a suspended user sees the reason, and is sent to support about a balance', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({
    status: 'suspended',
    suspension_reason: 'Two passengers reported unsafe driving.',
  });
  await server.fundWallet(user.id, 19_000, 'NGN');
  const page = await openApp(user.id);
  await expect(page.getByText('Two passengers reported unsafe driving.')).toBeVisible();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('This can’t be undone')).toBeVisible();
  await pressAndConfirm(page, 'Delete my account', 'Delete for good');

  await expect(page.getByText('Your wallet still holds ₦19,000')).toBeVisible();
  await expect(getButton(page, 'Contact support')).toBeVisible();
  await captureScreen(page, 'delete-account-refused');
});
