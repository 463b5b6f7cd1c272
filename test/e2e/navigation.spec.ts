import type { Locator, Page } from '@playwright/test';

import { getLatestCode } from '../support/accounts';
import { listTestCar } from '../support/rentals';
import { setUpRide } from '../support/rides';
import { expect, test } from './support/fixtures';
import { getRideCards, getSearchPath, getVisibleText, pressButton } from './support/ridingSteps';

const MAX_TAB_COUNT = 20;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function activateByKeyboard(page: Page, control: Locator): Promise<void> {
  await control.waitFor();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    await page.keyboard.press('Tab');
    if (await control.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a seat is booked with the keyboard alone', async ({ server, openApp }) => {
  const { ride, passenger } = await setUpRide(server);
  const page = await openApp(passenger.id, { path: getSearchPath(ride) });

  await activateByKeyboard(page, getRideCards(page));
  await activateByKeyboard(page, getButton(page, 'Book'));
  await activateByKeyboard(page, getButton(page, 'Request to book'));

  await expect(getVisibleText(page, 'Waiting for the driver')).toBeVisible();
});

test('a reload keeps the ride, and the browser’s Back returns to the results', async ({
  server,
  openApp,
}) => {
  const { ride, passenger } = await setUpRide(server);
  const page = await openApp(passenger.id, { path: getSearchPath(ride) });
  await getRideCards(page).click();
  await expect(page).toHaveURL(new RegExp(`/rides/${ride.id}`));

  await page.reload();
  await expect(getButton(page, 'Book')).toBeVisible();

  await page.goBack();
  await expect(getRideCards(page)).toBeVisible();
});

test('a link to a car opens after sign-in, with Home behind it', async ({ server, openApp }) => {
  const owner = await server.createUser();
  const car = await listTestCar(server, owner.id);
  const { phone } = await server.createUser();
  const page = await openApp(null, { path: `/cars/${car.id}` });

  await pressButton(page, 'Continue with phone');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await pressButton(page, 'Send code');
  const codeInput = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeInput.waitFor();
  await codeInput.fill(getLatestCode(server, phone));
  await expect(page.getByRole('heading', { name: 'Toyota Corolla' })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Find a ride')).toBeVisible();
});

test('a wide window shows a centred column', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user.id, { viewport: { width: 1280, height: 800 } });
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 380, width: 520 });
});
