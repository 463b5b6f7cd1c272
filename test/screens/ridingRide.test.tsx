import { screen, userEvent } from '@testing-library/react-native';

import { buildBooking, buildRide } from '../support/rideDocuments';
import { buildStops, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { CallFailure, listCallInputs } from './support/backend';
import { getCurrentRoute, renderScreen, setDocuments } from './support/renderApp';

const user = buildUser({ id: 'passenger1' });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderRide(ride, { params = {}, documents = {}, responses = {} } = {}) {
  return renderScreen(
    'RideDetail',
    { rideId: 'ride1', ...params },
    {
      user,
      documents: { 'rides/ride1': ride, ...documents },
      responses: { bookRide: { booking_id: 'booking1', status: 'requested' }, ...responses },
    },
  );
}

describe('Ride detail', () => {
  test('a link to a missing ride says so', async () => {
    await renderRide(undefined);
    expect(screen.getByText('This ride isn’t available')).toBeOnTheScreen();
  });

  test('a ride past its departure cannot be booked, even before the sweep', async () => {
    await renderRide(buildRide({ depart_at: START_MS }));
    expect(screen.getByText('This ride has left')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });

  test('a passenger who has booked is led to her booking', async () => {
    await renderRide(buildRide(), { documents: { 'bookings/booking1': buildBooking() } });
    await pressButton('My booking');
    expect(getCurrentRoute()).toMatchObject({ name: 'Booking', params: { bookingId: 'booking1' } });
  });

  test('the driver is offered his own screen instead of Book', async () => {
    await renderRide(buildRide({ driver_id: user.id }));
    expect(screen.getByRole('button', { name: 'Manage my ride' })).toBeOnTheScreen();
  });
});

describe('the booking sheet', () => {
  async function submitBooking() {
    await pressButton('Book');
    await pressButton('Request to book');
  }

  test('books the stops that the passenger chose, at their price', async () => {
    await renderRide(buildRide({ leg_prices: [100, 300, 200] }));
    await pressButton('Change your stops');
    await userEvent.press(screen.getAllByRole('radio', { name: 'Ore' })[0]);
    await pressButton('Done');
    await submitBooking();
    expect(listCallInputs('bookRide')).toMatchObject([
      { from_town_id: TOWN_IDS.ore, to_town_id: TOWN_IDS.beninCity, amount: 200 },
    ]);
  });

  test('stays open while its call is running', async () => {
    await renderRide(buildRide(), { responses: { bookRide: () => new Promise(() => {}) } });
    await submitBooking();
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Request to book' })).toBeOnTheScreen();
  });

  test('a link with invalid parameters books one seat for the whole route', async () => {
    const params = { fromTownId: 'unknown', toTownId: TOWN_IDS.ore, seats: NaN };
    await renderRide(buildRide(), { params });
    await submitBooking();
    expect(listCallInputs('bookRide')).toMatchObject([
      { from_town_id: TOWN_IDS.lagos, to_town_id: TOWN_IDS.beninCity, seats: 1 },
    ]);
  });

  test('several women-only seats need the companions confirmed', async () => {
    await renderRide(buildRide({ women_only: true }), { params: { seats: 2 } });
    await submitBooking();
    expect(screen.getByText(/^Confirm that everyone/)).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Request to book');
    expect(listCallInputs('bookRide')).toMatchObject([{ companions_confirmed: true }]);
  });

  test('repeats the documents reminder of a cross-border ride', async () => {
    await renderRide(buildRide({}, { stops: buildStops(TOWN_IDS.lagos, TOWN_IDS.cotonou) }));
    await pressButton('Book');
    const reminders = screen.getAllByText(/^Bring your passport/, { includeHiddenElements: true });
    expect(reminders).toHaveLength(2);
  });

  test('does not lower the seat count when someone else books first', async () => {
    const responses = { bookRide: new CallFailure('not_enough_seats') };
    await renderRide(buildRide(), { params: { seats: 2 }, responses });
    await pressButton('Book');
    await setDocuments({ 'rides/ride1': buildRide({ leg_seats_taken: [2, 2, 2] }) });
    await pressButton('Request to book');
    expect(listCallInputs('bookRide')).toMatchObject([{ seats: 2 }]);
    expect(await screen.findByText(/aren’t enough free seats/)).toBeOnTheScreen();
  });
});
