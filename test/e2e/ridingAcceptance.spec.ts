import { HOUR_MS } from '@ayari/domain/time/durations';

import {
  buildRideDraft,
  buildStops,
  createPassenger,
  setUpAcceptedBooking,
  setUpRide,
  TOWN_IDS,
} from '../support/rides';
import { captureScreen } from './support/captureScreen';
import { acceptRequest, publishRide } from './support/drivingSteps';
import { expect, test } from './support/fixtures';
import {
  bookRide,
  getRideCards,
  getRideDate,
  getSearchPath,
  getVisibleText,
  pressButton,
  searchRides,
} from './support/ridingSteps';

const EMPTY_TITLE = 'No rides yet on this route';
const STOPS = buildStops(TOWN_IDS.lagos, TOWN_IDS.sagamu, TOWN_IDS.ore);

test('acceptance 2: a search matches two stops only in the ride’s order', async ({
  server,
  openApp,
}) => {
  const { passenger, ride } = await setUpRide(server, { stops: STOPS });
  const page = await openApp(passenger.id);
  await pressButton(page, /^Find a ride/);
  await searchRides(page, { from: 'Sagamu', to: 'Ore', date: getRideDate(ride), seats: 2 });
  await expect(getRideCards(page)).toContainText(/₦500.*Sagamu.*Ore.*Amina Bello.*3 seats left/);

  await pressButton(page, 'Back');
  await pressButton(page, 'Swap the two towns');
  await captureScreen(page, 'find-ride');
  await pressButton(page, 'Search');
  await expect(getVisibleText(page, EMPTY_TITLE)).toBeVisible();
  await expect(getRideCards(page)).toHaveCount(0);
});

test('acceptance 3: acceptance debits the fare and leaves one seat', async ({
  server,
  openApp,
}) => {
  const { driver, passenger, ride } = await setUpRide(server, { stops: STOPS });
  const page = await openApp(passenger.id, { path: getSearchPath(ride) });
  await getRideCards(page).click();
  await pressButton(page, 'Book');
  await pressButton(page, 'Increase Seats');
  await expect(page.getByRole('dialog')).toContainText('Total₦1,000');
  await captureScreen(page, 'booking-sheet');
  await pressButton(page, 'Request to book');

  await acceptRequest(await openApp(driver.id));
  await expect(getVisibleText(page, 'Boarding code')).toBeVisible();
  await pressButton(page, /See the whole ride/);
  await expect(getVisibleText(page, '1 seat left')).toBeVisible();
  expect((await server.getDocument('rides', ride.id)).seats_free).toBe(1);
  await page.goto('/wallet');
  await expect(getVisibleText(page, '₦0')).toBeVisible();
});

test('acceptance 4: a full ride leaves the search, and a cancellation restores it', async ({
  server,
  openApp,
}) => {
  const { driver, passenger, ride } = await setUpRide(server, { stops: STOPS, seats_total: 1 });
  const searcher = await server.createUser();
  const searchPage = await openApp(searcher.id, { path: getSearchPath(ride) });
  await expect(getRideCards(searchPage)).toContainText('1 seat left');

  const page = await openApp(passenger.id, { path: getSearchPath(ride) });
  await bookRide(page);
  await acceptRequest(await openApp(driver.id));
  await expect(getVisibleText(page, 'Your trip is confirmed')).toBeVisible();
  await pressButton(page, /See the whole ride/);
  await expect(getVisibleText(page, 'This ride is full')).toBeVisible();
  await expect(getVisibleText(searchPage, EMPTY_TITLE)).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Yes, cancel');
  await expect(getRideCards(searchPage)).toContainText('1 seat left');
});

test('acceptance 5: cancelling 2 hours before departure refunds half', async ({
  server,
  openApp,
  moveClockTo,
}) => {
  const { passenger, booking } = await setUpAcceptedBooking(server);
  await moveClockTo(booking.depart_at - 2 * HOUR_MS);
  const page = await openApp(passenger.id, { path: `/bookings/${booking.id}` });
  await pressButton(page, 'Cancel booking');
  await expect(page.getByRole('dialog')).toContainText('Your refund₦500');
  await captureScreen(page, 'booking-cancel');
  await pressButton(page, 'Yes, cancel');
  await expect(getVisibleText(page, '₦500 is back in your wallet.')).toBeInViewport();
  expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(500);
});

test('acceptance 6: only a woman finds and books a women-only ride', async ({
  server,
  openApp,
}) => {
  const driver = await server.createUser({ gender: 'female' });
  await publishRide(await openApp(driver.id), {
    from: 'Lagos',
    to: 'Ore',
    date: buildRideDraft(server.clock.now()).date,
    price: '500',
    womenOnly: true,
  });
  const [ride] = await server.listDocuments('rides');

  const man = await createPassenger(server, 1000, { gender: 'male' });
  const manPage = await openApp(man.id, { path: getSearchPath(ride) });
  await expect(getVisibleText(manPage, EMPTY_TITLE)).toBeVisible();

  const woman = await createPassenger(server, 1000, { gender: 'female' });
  const womanPage = await openApp(woman.id, { path: getSearchPath(ride) });
  await expect(getRideCards(womanPage)).toContainText('Women only');
  await bookRide(womanPage);
});
