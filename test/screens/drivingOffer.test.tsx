import { toRideDraft } from '@ayari/domain/rides/drafts';
import { getRoutePriceId } from '@ayari/domain/rides/pricing';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildRide } from '../support/rideDocuments';
import { buildStops, TOWN_IDS } from '../support/rides';
import { buildUser } from '../support/users';
import { CallFailure, listCallInputs } from './support/backend';
import { getCurrentRoute, renderScreen } from './support/renderApp';

const user = buildUser({ id: 'driver1' });
const PLATE = 'KJA 482 XY';
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function renderOffer(
  mode,
  ride = buildRide(),
  { documents = {}, ...options }: Parameters<typeof renderScreen>[2] = {},
) {
  await renderScreen(
    'OfferRide',
    { rideId: ride.id, mode },
    {
      user,
      documents: {
        'rides/ride1': ride,
        'rideManifests/ride1': { id: ride.id, plate: PLATE },
        ...documents,
      },
      responses: { offerRide: { ride_id: 'ride2', ride_count: 1 }, editRide: {} },
      ...options,
    },
  );
  await screen.findByLabelText('Price per seat');
}

async function submitOffer(name: 'offerRide' | 'editRide' = 'offerRide') {
  await pressButton(name === 'offerRide' ? 'Publish' : 'Save changes');
  await waitFor(() => expect(listCallInputs(name)).toHaveLength(1));
  return listCallInputs(name)[0];
}

test('the return trip is published with its stops reversed, and opens My trips', async () => {
  await renderOffer('return');
  const stops = buildRide()
    .stops.reverse()
    .map((town_id) => ({ town_id }));
  expect(await submitOffer()).toMatchObject({
    stops,
    date: '2027-03-05',
    plate: PLATE,
    repeat: null,
  });
  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'MyTrips' }));
});

test('an edit of a booked ride hides the locked fields and sends them unchanged', async () => {
  const ride = buildRide({ leg_seats_taken: [2, 2, 2] });
  await renderOffer('edit', ride);
  expect(screen.getByText('This ride has bookings')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Number plate')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Price per seat'), '700');

  expect(await submitOffer('editRide')).toEqual({
    ...toRideDraft(ride, PLATE),
    ride_id: ride.id,
    price_per_seat: 700,
  });
});

test('removing a stop keeps the price of each unchanged leg', async () => {
  await renderOffer('again', buildRide({}, { leg_prices: [111, 222, 333] }));
  await pressButton('Remove Sagamu');
  expect(await submitOffer()).toMatchObject({
    stops: [TOWN_IDS.lagos, TOWN_IDS.ore, TOWN_IDS.beninCity].map((town_id) => ({ town_id })),
    leg_prices: [expect.any(Number), 333],
  });
});

test('a listed car fills its name, colour and plate', async () => {
  const car = {
    id: 'car1',
    owner_id: user.id,
    status: 'active',
    make: 'Honda',
    model: 'Accord',
    year: 2018,
    colour: 'Blue',
    created_at: 1,
  };
  const documents = { 'cars/car1': car, 'carRecords/car1': { id: car.id, plate: 'LND 77 AB' } };
  await renderOffer('again', buildRide(), { documents });

  await userEvent.press(await screen.findByRole('radio', { name: 'Honda Accord 2018' }));
  await screen.findByDisplayValue('LND 77 AB');

  expect(await submitOffer()).toMatchObject({
    car: { description: 'Honda Accord', colour: 'Blue' },
    plate: 'LND 77 AB',
  });
});

test('a cross-border ride can be priced in the other currency', async () => {
  await renderOffer(
    'again',
    buildRide({}, { stops: buildStops(TOWN_IDS.lagos, TOWN_IDS.cotonou) }),
  );
  await pressButton('More options');
  await userEvent.press(screen.getByRole('radio', { name: 'XOF' }));
  expect(await submitOffer()).toMatchObject({ currency: 'XOF' });
});

test('the typical price shows where the route has a history', async () => {
  const id = getRoutePriceId(TOWN_IDS.lagos, TOWN_IDS.beninCity, 'NGN');
  await renderOffer('again', buildRide(), {
    documents: { [`routePrices/${id}`]: { id, typical_price: 19_000 } },
  });
  expect(await screen.findByText(/usually charge ₦19,000/)).toBeOnTheScreen();
});

test('a lost connection offers a retry and keeps the input', async () => {
  await renderOffer('again', buildRide(), {
    responses: { offerRide: new CallFailure('outcome_unknown') },
  });
  await submitOffer();
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(PLATE)).toBeOnTheScreen();
});
