import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBooking, buildRide } from '../support/rideDocuments';
import { buildUser } from '../support/users';
import { listCallInputs } from './support/backend';
import { getCurrentRoute, renderApp, renderScreen, setOnline } from './support/renderApp';

const user = buildUser({ id: 'driver1' });
/** Leaves five hours after `START_MS`. */
const ride = buildRide(
  { leg_seats_taken: [2, 2, 2], series_id: 'ride1' },
  { date: '2027-03-01', time: '14:00' },
);
const REQUESTED = { status: 'requested', held_amount: 0 };

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const waitForCall = (name, input) => waitFor(() => expect(listCallInputs(name)).toEqual([input]));
const buildDocuments = (bookingOverrides = {}) => ({
  'rides/ride1': ride,
  'bookings/booking1': buildBooking(bookingOverrides, ride),
});

function renderRide(bookingOverrides = {}) {
  return renderScreen(
    'ManageRide',
    { rideId: ride.id },
    {
      user,
      documents: buildDocuments(bookingOverrides),
      responses: {
        respondBooking: {},
        cancelBooking: {},
        cancelRide: { ride_count: 3 },
        reportDelay: {},
        verifyBoardingCode: {},
      },
    },
  );
}

describe('Home', () => {
  test('a request to answer opens its ride', async () => {
    await renderApp({ user, documents: buildDocuments(REQUESTED) });
    await pressButton(/Request to answer/);
    expect(getCurrentRoute()).toMatchObject({ name: 'ManageRide', params: { rideId: ride.id } });
  });

  test('the next trip of a passenger opens the booking', async () => {
    await renderApp({ user: buildUser({ id: 'passenger1' }), documents: buildDocuments() });
    await pressButton(/Your next trip/);
    expect(getCurrentRoute()).toMatchObject({ name: 'Booking', params: { bookingId: 'booking1' } });
  });
});

test('My trips lists a declined booking under Past', async () => {
  const documents = buildDocuments({ status: 'declined' });
  await renderScreen(
    'MyTrips',
    { tab: 'riding' },
    { user: buildUser({ id: 'passenger1' }), documents },
  );
  expect(screen.getByText('No trips booked')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('radio', { name: 'Past' }));
  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

describe('ManageRide', () => {
  test('a request is declined after a confirmation', async () => {
    await renderRide(REQUESTED);
    await pressButton('Decline');
    await pressButton('Decline request');
    await waitForCall('respondBooking', { booking_id: 'booking1', response: 'decline' });
  });

  test('a booking is cancelled with a full refund', async () => {
    await renderRide();
    await pressButton('Cancel booking');
    await pressButton('Cancel and refund');
    await waitForCall('cancelBooking', { booking_id: 'booking1', refund_amount: 1000 });
  });

  test('a delay is reported in one press', async () => {
    await renderRide();
    await userEvent.press(screen.getByRole('radio', { name: '30 min' }));
    await waitForCall('reportDelay', { ride_id: ride.id, delay_minutes: 30 });
  });

  test('a repeated ride is cancelled with all that follow', async () => {
    await renderRide();
    await pressButton('Cancel ride');
    await userEvent.press(screen.getByRole('radio', { name: 'This and all later dates' }));
    await pressButton('Cancel these rides');
    await waitForCall('cancelRide', { ride_id: ride.id, scope: 'following' });
  });

  test('only the last boarding code entered offline is sent', async () => {
    await renderRide();
    await setOnline(false);
    for (const code of ['1111', '2222']) {
      await pressButton('Enter boarding code');
      fireEvent.changeText(screen.getByDisplayValue(''), code);
      await screen.findByText(new RegExp(`Code ${code} is saved`));
    }
    await setOnline(true);
    await waitForCall('verifyBoardingCode', { booking_id: 'booking1', code: '2222' });
  });

  test('code entry is unavailable after five wrong codes', async () => {
    await renderRide({ boarding_attempts: 5 });
    expect(screen.getByText(/No tries are left/)).toBeOnTheScreen();
    expect(screen.queryByText('Enter boarding code')).toBeNull();
  });

  test('a late cancellation is listed with the amount that the driver keeps', async () => {
    await renderRide({
      status: 'cancelled',
      cancellation_reason: 'passenger',
      held_amount: 500,
      refunded_amount: 500,
    });
    expect(screen.getByText(/₦500 counts towards your earnings/)).toBeOnTheScreen();
  });

  test('a deleted passenger has a fallback name and cannot be rated', async () => {
    await renderRide({
      status: 'completed',
      passenger: { ...buildBooking().passenger, display_name: '' },
    });
    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
    expect(screen.queryByText('Rate this passenger')).toBeNull();
  });

  test('the ride of another driver is not shown', async () => {
    await renderScreen('ManageRide', { rideId: ride.id }, { documents: buildDocuments() });
    expect(screen.getByText('This ride isn’t available')).toBeOnTheScreen();
  });
});
