import { addDaysToDate } from '@ayari/domain/time/calendar';

import {
  buildRideDraft,
  buildStops,
  createPassenger,
  offerRide,
  setUpAcceptedBooking,
  setUpRide,
  TOWN_IDS,
} from '../support/rides';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import {
  bookRide,
  getResultsPath,
  getRideCards,
  getRideDate,
  getSearchPath,
  getVisibleText,
  pressButton,
} from './support/ridingSteps';

const { lagos, ore, beninCity, nairobi, mombasa } = TOWN_IDS;

test('a returning passenger books a recent route in five taps from Home', async ({
  server,
  openApp,
}) => {
  const { passenger, ride } = await setUpRide(server);
  const page = await openApp(passenger.id, { path: getSearchPath(ride) });
  await expect(getRideCards(page)).toBeVisible();
  await page.goto('/');

  await pressButton(page, /^Find a ride/);
  await pressButton(page, /^Lagos → Benin City/);
  await getRideCards(page).click();
  await pressButton(page, 'Book');
  await pressButton(page, 'Request to book');
  await expect(getVisibleText(page, 'Waiting for the driver')).toBeVisible();
});

test('a 00:30 ride from Nairobi is listed under its Nairobi date in Lagos', async ({
  server,
  openApp,
}) => {
  const offer = { stops: buildStops(nairobi, mombasa), time: '00:30', currency: 'KES' } as const;
  const { passenger, ride } = await setUpRide(server, offer);
  const path = getSearchPath(ride, nairobi, mombasa);
  const page = await openApp(passenger.id, { path, timezoneId: 'Africa/Lagos' });
  await expect(getVisibleText(page, '1 ride')).toBeVisible();
  await expect(getRideCards(page)).toContainText('00:30');

  await pressButton(page, 'Previous day');
  await expect(getVisibleText(page, 'No rides yet on this route')).toBeVisible();
  await expect(getVisibleText(page, 'Same route, other days')).toBeVisible();
  await captureScreen(page, 'ride-results-empty');
});

test('one seat is sold by leg to two passengers', async ({ server, openApp }) => {
  const { passenger, ride } = await setUpRide(server, {
    seats_total: 1,
    leg_prices: [100, 250, 200],
  });
  await bookRide(await openApp(passenger.id, { path: getSearchPath(ride, lagos, ore) }));

  const secondPassenger = await createPassenger(server);
  const page = await openApp(secondPassenger.id, { path: getSearchPath(ride, ore, beninCity) });
  await expect(getRideCards(page)).toContainText(/₦200.*1 seat left/);
  await bookRide(page);
  expect(await server.getDocument('rides', ride.id)).toMatchObject({
    status: 'full',
    leg_seats_taken: [1, 1, 1],
  });
});

test('an instant booking is made in French, from a link to the ride', async ({
  server,
  openApp,
}) => {
  const { ride } = await setUpRide(server, { instant_booking: true });
  const passenger = await createPassenger(server, 1000, { language: 'fr' });
  const page = await openApp(passenger.id, { path: `/rides/${ride.id}`, locale: 'fr-SN' });
  await pressButton(page, 'Réserver');
  await captureScreen(page, 'booking-sheet-french');
  await pressButton(page, /^Payer .*500.* et réserver/);
  await expect(getVisibleText(page, 'Votre trajet est confirmé')).toBeVisible();
  expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(500);
});

test('a cancelled women-only ride leads to the next women-only ride', async ({
  server,
  openApp,
}) => {
  const { driver, passenger, ride, booking } = await setUpAcceptedBooking(
    server,
    { women_only: true },
    { companions_confirmed: true },
  );
  const otherDriver = await server.createUser();
  await offerRide(server, otherDriver.id, { time: '09:00' });
  await offerRide(server, otherDriver.id, {
    date: addDaysToDate(getRideDate(ride), 1),
    women_only: true,
  });
  await server.call(driver.id, 'cancelRide', { ride_id: ride.id, scope: 'single' });

  const page = await openApp(passenger.id, { path: `/bookings/${booking.id}` });
  await expect(getVisibleText(page, '₦1,000 is back in your wallet.')).toBeVisible();
  await expect(getRideCards(page)).toContainText('Women only');
  await captureScreen(page, 'booking-rescue');
  await getRideCards(page).click();
  await pressButton(page, 'Book');
  await page.getByRole('checkbox', { name: 'Everyone travelling with me is a woman' }).click();
  await pressButton(page, 'Request to book');
  await expect(getVisibleText(page, 'Waiting for the driver')).toBeVisible();
});

test('a route alert announces a new ride', async ({ server, openApp }) => {
  const passenger = await server.createUser();
  const { date } = buildRideDraft(server.clock.now());
  const path = getResultsPath({ fromTownId: ore, toTownId: beninCity, date });
  const page = await openApp(passenger.id, { path });
  await pressButton(page, 'Alert me');
  await pressButton(page, 'My alerts');
  await expect(page.getByRole('button', { name: /^Ore → Benin City/ })).toBeVisible();

  await setUpRide(server, { date, leg_prices: [100, 250, 200] });
  await page.goto('/notices');
  await pressButton(page, /A ride on your route/);
  await expect(getVisibleText(page, '₦200')).toBeVisible();
});
