import { addDaysToDate } from '@ayari/domain/time/calendar';
import { HOUR_MS } from '@ayari/domain/time/durations';

import { buildRideDraft, setUpAcceptedBooking, TOWN_IDS } from '../support/rides';
import { captureScreen } from './support/captureScreen';
import { acceptRequest, fillOffer, getField } from './support/drivingSteps';
import { expect, test } from './support/fixtures';
import {
  bookRide,
  getRideCards,
  getVisibleText,
  pressButton,
  searchRides,
} from './support/ridingSteps';

const MALE_DRIVER = { display_name: 'Tunde Bakare', gender: 'male' } as const;

function buildOffer(server) {
  const { date } = buildRideDraft(server.clock.now());
  return { from: 'Lagos', to: 'Benin City', via: ['Ore', 'Sagamu'], date, price: '19,000' };
}

/** A toast covers the back button, which fails the accessibility check of `captureScreen`. */
async function waitForToastToClose(page, message) {
  await expect(getVisibleText(page, message)).toBeVisible();
  await expect(getVisibleText(page, message)).toBeHidden();
}

async function sendRating(page, stars) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await pressButton(page, 'Send rating');
  await expect(page.getByRole('button', { name: 'Send rating' })).toBeHidden();
}

test('acceptance 7: a male user is not shown the women-only toggle', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser(MALE_DRIVER);
  const page = await openApp(user.id);
  const toggle = page.getByRole('switch', { name: 'Women only' });

  await pressButton(page, 'Offer a ride');
  await pressButton(page, 'More options');

  await expect(page.getByRole('switch', { name: 'Instant booking' })).toBeVisible();
  await expect(toggle).toHaveCount(0);
  await server.updateDocument('users', user.id, { gender: 'female' });
  await expect(toggle).toBeVisible();
});

test('two people share a ride: offer, top up, find, book, accept, complete and rate', async ({
  server,
  openApp,
  moveClockTo,
}) => {
  const driver = await server.createUser(MALE_DRIVER);
  const passenger = await server.createUser({ display_name: 'Ngozi Okafor' });
  const driverPage = await openApp(driver.id);
  const passengerPage = await openApp(passenger.id);
  const offer = buildOffer(server);

  await test.step('the driver offers the ride', async () => {
    await pressButton(driverPage, 'Offer a ride');
    await fillOffer(driverPage, offer);
    await pressButton(driverPage, 'Publish');
    await expect(getRideCards(driverPage)).toContainText('₦19,000');
  });
  const [ride] = await server.listDocuments('rides');
  expect(ride.stops).toEqual([TOWN_IDS.lagos, TOWN_IDS.sagamu, TOWN_IDS.ore, TOWN_IDS.beninCity]);

  await test.step('the passenger tops up, and books from Sagamu to Ore', async () => {
    await passengerPage.getByRole('tab', { name: 'Wallet' }).click();
    await pressButton(passengerPage, 'Top up');
    await passengerPage.getByRole('textbox', { name: 'Amount' }).fill('20000');
    await pressButton(passengerPage, 'Top up ₦20,000');
    await pressButton(passengerPage, 'Done');
    await passengerPage.getByRole('tab', { name: 'Home' }).click();
    await pressButton(passengerPage, 'Find a ride');
    await searchRides(passengerPage, { from: 'Sagamu', to: 'Ore', date: offer.date });
    await bookRide(passengerPage);
  });

  await test.step('the driver accepts from Home, where the tiles stay in view', async () => {
    await expect(getVisibleText(driverPage, 'Requests to answer')).toBeVisible();
    await pressButton(driverPage, 'Back');
    await expect(driverPage.getByRole('button', { name: 'List my car' })).toBeInViewport({
      ratio: 1,
    });
    await acceptRequest(driverPage);
    expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
  });

  await test.step('the driver completes the ride and is paid', async () => {
    await moveClockTo(ride.itinerary[3].stop_at);
    await pressButton(driverPage, 'Complete ride');
    await pressButton(driverPage, 'Yes, complete');
    await waitForToastToClose(driverPage, 'Thank you for driving.');
    await expect(getVisibleText(driverPage, 'Clearing')).toBeVisible();
    await captureScreen(driverPage, 'manage-ride-completed');
    expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(19_000);
  });

  await test.step('both rate', async () => {
    await pressButton(driverPage, 'Rate this passenger');
    await sendRating(driverPage, 5);
    await pressButton(passengerPage, 'Rate your driver');
    await sendRating(passengerPage, 4);
    expect(await server.getDocument('profiles', passenger.id)).toMatchObject({ rating_avg: 5 });
    expect(await server.getDocument('profiles', driver.id)).toMatchObject({ rating_avg: 4 });
  });
});

test('each invalid field shows its error in view, and a reload keeps the input', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await server.createUser()).id);
  const offer = buildOffer(server);
  await pressButton(page, 'Offer a ride');

  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, 'Choose a town from the list.')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveCount(6);
  await captureScreen(page, 'offer-errors');

  await fillOffer(page, { ...offer, date: addDaysToDate(offer.date, -4), price: '250000' });
  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, /That time has passed/)).toBeInViewport();
  await expect(getVisibleText(page, 'Enter no more than ₦100,000.')).toBeInViewport();
  await captureScreen(page, 'offer-price-error');

  await getField(page, 'Date').fill(offer.date);
  await getField(page, 'Price per seat').fill('19 000');
  await pressButton(page, 'More options');
  await getField(page, 'Meeting point in Ore').fill('x'.repeat(121));
  await pressButton(page, 'More options');
  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, 'Use 120 characters or fewer.')).toBeInViewport();

  await page.reload();
  await expect(getField(page, 'Price per seat')).toHaveValue('19 000');
  await expect(page.getByRole('checkbox', { name: 'Sagamu' })).toBeChecked();
  await captureScreen(page, 'offer-restored');
  expect(await server.listDocuments('rides')).toEqual([]);
});

test('one date of a repeated ride is cancelled, and the others stay open', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await server.createUser()).id);
  const offer = buildOffer(server);
  await pressButton(page, 'Offer a ride');
  await fillOffer(page, offer);
  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'Sell by leg' }).click();
  await getField(page, 'Sagamu → Ore').fill('9500');
  await captureScreen(page, 'offer-leg-prices');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await getField(page, 'Last day').fill(addDaysToDate(offer.date, 14));
  await captureScreen(page, 'offer-repeat');
  await getField(page, 'Time in Ore').fill('12:30');
  await captureScreen(page, 'offer-stop-times');
  await pressButton(page, 'Publish');
  await waitForToastToClose(page, 'Your 3 rides are published.');
  await expect(getRideCards(page)).toHaveCount(3);

  await getRideCards(page).nth(1).click();
  await expect(getVisibleText(page, '12:30')).toBeVisible();
  await pressButton(page, 'Cancel ride');
  await captureScreen(page, 'cancel-ride');
  await pressButton(page, 'Cancel this ride');
  await expect(getVisibleText(page, 'Ride cancelled')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getRideCards(page)).toHaveCount(2);
  const rides = (await server.listDocuments('rides')).sort((a, b) => a.depart_at - b.depart_at);
  expect(rides.map((ride) => ride.status)).toEqual(['open', 'cancelled', 'open']);
  expect(rides[2].leg_prices?.[1]).toBe(9500);

  await test.step('the next offer is blank except for the car', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Offer a ride');
    await expect(getField(page, 'Number plate')).toHaveValue('KJA 482 XY');
    await expect(getField(page, 'Price per seat')).toHaveValue('');
  });
});

test('a passenger boards with a code, which is sent later when entered offline', async ({
  server,
  openApp,
  moveClockTo,
}) => {
  const { driver, ride, booking } = await setUpAcceptedBooking(server);
  const { boarding_code } = await server.getDocument('tripCards', booking.id);
  await moveClockTo(ride.depart_at - HOUR_MS);
  const page = await openApp(driver.id);
  const codeField = page.getByRole('textbox', { name: 'Boarding code' });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('saved:rideBookings'));

  await test.step('offline, the list opens for the first time and a code is saved', async () => {
    await page.context().setOffline(true);
    await pressButton(page, /^Your next drive/);
    await pressButton(page, 'Enter boarding code');
    await codeField.fill(boarding_code === '0000' ? '1111' : '0000');
    await expect(getVisibleText(page, /is saved but not checked yet/)).toBeVisible();
    await captureScreen(page, 'manage-ride-offline');
  });
  await test.step('online again, the saved code is checked', async () => {
    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'The last code was wrong. 4 tries left.')).toBeVisible();
  });
  await test.step('the right code boards the passenger', async () => {
    await pressButton(page, 'Enter boarding code');
    await captureScreen(page, 'boarding-code');
    await codeField.fill(boarding_code);
    await waitForToastToClose(page, 'The code from Ngozi Okafor is right.');
    await expect(getVisibleText(page, 'On board')).toBeVisible();
    await page.getByRole('radio', { name: '4 h' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'manage-ride-boarded');
  });
});

test('a no-show dispute ends in a refund when the driver agrees', async ({
  server,
  openApp,
  moveClockTo,
}) => {
  const { driver, passenger, ride } = await setUpAcceptedBooking(server);
  await moveClockTo(ride.depart_at + HOUR_MS);
  const passengerPage = await openApp(passenger.id);
  await pressButton(passengerPage, 'My trips');
  await expect(getVisibleText(passengerPage, 'Confirmed')).toBeVisible();
  await pressButton(passengerPage, /Confirmed/);
  await pressButton(passengerPage, 'Report a problem');
  await passengerPage.getByRole('radio', { name: 'The driver did not come' }).click();
  await pressButton(passengerPage, 'Send report');

  const driverPage = await openApp(driver.id);
  await pressButton(driverPage, /^Your trip now/);
  await expect(getVisibleText(driverPage, 'This passenger says you did not come')).toBeVisible();
  await captureScreen(driverPage, 'manage-ride-dispute');
  await pressButton(driverPage, 'Agree and refund ₦1,000');
  await pressButton(driverPage, 'Refund');

  await expect(getVisibleText(driverPage, '₦1,000 went back to Ngozi Okafor.')).toBeVisible();
  expect(await server.getBalanceAmount(passenger.id, 'NGN')).toBe(1000);
  expect(await server.getBalanceAmount(driver.id, 'NGN')).toBe(0);
});
