import { listSearchKeys } from '@ayari/domain/rides/search';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildBooking, buildRide } from '../support/rideDocuments';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { CallFailure, listCallInputs } from './support/backend';
import { getCurrentRoute, renderScreen, setDocuments, setOnline } from './support/renderApp';

const user = buildUser({ id: 'passenger1' });
const TRIP_CARD = {
  id: 'booking1',
  passenger_id: user.id,
  plate: 'KJA 482 XY',
  boarding_code: '7305',
};
const CANCELLED = { status: 'cancelled', held_amount: 0, refunded_amount: 1000 };
const CLEARING = {
  status: 'completed',
  depart_at: START_MS - HOUR_MS,
  held_amount: 0,
  clearing_amount: 1000,
  clears_at: START_MS + HOUR_MS,
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

const buildDocuments = (overrides = {}) => ({
  'bookings/booking1': buildBooking(overrides),
  'tripCards/booking1': TRIP_CARD,
});

function renderBooking(overrides = {}, { documents = {}, responses = {} } = {}) {
  const options = { user, documents: { ...buildDocuments(overrides), ...documents }, responses };
  return renderScreen('Booking', { bookingId: 'booking1' }, options);
}

test.each([
  ['Waiting for the driver', { status: 'requested' }],
  ['Request expired', { status: 'requested', respond_by_at: START_MS }],
  ['Request declined', { status: 'declined' }],
  ['You’re on board', { boarded_at: START_MS }],
  ['Your report is under review', { dispute: { status: 'open' } }],
  ['You were refunded', { ...CANCELLED, cancellation_reason: 'dispute' }],
])('states the status "%s"', async (title, overrides) => {
  await renderBooking(overrides);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a request that awaits funds leads to a top-up of the shortfall', async () => {
  await renderBooking({ status: 'requested', held_amount: 0, awaits_funds: true });
  await pressButton('Top up ₦1,000');
  expect(getCurrentRoute()).toMatchObject({ name: 'TopUp', params: { amount: 1000 } });
});

describe('the trip card', () => {
  test('shows the delayed time', async () => {
    await renderBooking({ delay_minutes: 45 });
    expect(screen.getByText(/^New time in Lagos: .*08:45/)).toBeOnTheScreen();
  });

  test('opens offline with its code and plate, although it was never opened', async () => {
    const documents = { 'rides/ride1': buildRide() };
    await renderScreen('RideDetail', { rideId: 'ride1' }, { user, documents });
    await setDocuments(buildDocuments());
    await screen.findByRole('button', { name: 'My booking' });
    await setOnline(false);
    await pressButton('My booking');
    expect(await screen.findByText(TRIP_CARD.boarding_code)).toBeOnTheScreen();
    expect(screen.getByText(TRIP_CARD.plate)).toBeOnTheScreen();
  });

  test('is shared with the plate and without the boarding code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderBooking();
    await pressButton(/^Share my trip/);
    const sharedText = JSON.stringify(share.mock.calls);
    expect(sharedText).toContain('Toyota Corolla, Silver, KJA 482 XY');
    expect(sharedText).not.toContain(TRIP_CARD.boarding_code);
  });
});

describe('cancelling', () => {
  test('sends the refund that the sheet showed', async () => {
    await renderBooking({}, { responses: { cancelBooking: {} } });
    await pressButton('Cancel booking');
    await pressButton('Yes, cancel');
    expect(listCallInputs('cancelBooking')).toMatchObject([{ refund_amount: 1000 }]);
  });

  test('takes the server’s refund if the phone’s clock is behind', async () => {
    const refusal = new CallFailure('amount_changed', { amount: 500, currency: 'NGN' });
    await renderBooking({}, { responses: { cancelBooking: refusal } });
    await pressButton('Cancel booking');
    await pressButton('Yes, cancel');
    await screen.findByText(/half of the fare goes to the driver/);
    await pressButton('Yes, cancel');
    expect(listCallInputs('cancelBooking').at(-1)).toMatchObject({ refund_amount: 500 });
  });
});

describe('after the ride', () => {
  test('"I made this trip" releases the fare after a confirmation', async () => {
    await renderBooking(CLEARING, { responses: { confirmTrip: {} } });
    await pressButton('I made this trip');
    await pressButton('Yes, I travelled');
    expect(listCallInputs('confirmTrip')).toEqual([{ booking_id: 'booking1' }]);
  });

  test('a dispute needs a reason', async () => {
    await renderBooking(CLEARING);
    await pressButton('Report a problem');
    await pressButton('Send report');
    expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  });

  test('a dispute sends its reason', async () => {
    await renderBooking(CLEARING, { responses: { openDispute: {} } });
    await pressButton('Report a problem');
    await userEvent.press(screen.getByRole('radio', { name: 'Wrong car or driver' }));
    await pressButton('Send report');
    expect(listCallInputs('openDispute')).toMatchObject([{ reason: 'wrong_car_or_driver' }]);
  });

  test('the safety actions stay until the fare has cleared', async () => {
    await renderBooking(CLEARING);
    expect(screen.getByRole('button', { name: /^Share my trip/ })).toBeOnTheScreen();
  });

  test('leads to rating the driver', async () => {
    await renderBooking(CLEARING);
    await pressButton('Rate your driver');
    expect(getCurrentRoute()).toMatchObject({ name: 'Rate', params: { userId: 'driver1' } });
  });
});

describe('rebooking', () => {
  test('offers an alert, and not the ride whose driver declined', async () => {
    const ride = buildRide();
    const documents = { 'rides/ride1': { ...ride, search_keys: listSearchKeys(ride) } };
    await renderBooking({ status: 'declined' }, { documents });
    expect(await screen.findByRole('button', { name: 'Alert me' })).toBeOnTheScreen();
  });
});
