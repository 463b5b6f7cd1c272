import { toPersonSummary, toProfile } from '@ayari/domain/accounts/profiles';
import type { Car, Rental } from '@ayari/domain/rentals/documents';
import { listFilterKeys } from '@ayari/domain/rentals/search';
import { DAY_MS } from '@ayari/domain/time/durations';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildCarListing, buildDateRange } from '../support/rentals';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { listCallInputs } from './support/backend';
import { getCurrentRoute, renderApp, renderScreen, setOnline } from './support/renderApp';

const owner = buildUser({ id: 'owner', display_name: 'Tunde' });
const borrower = buildUser({ id: 'borrower', display_name: 'Amina' });
const { plate, ...listing } = buildCarListing(START_MS);

const CAR: Car = {
  ...listing,
  id: 'car',
  owner_id: owner.id,
  owner: toPersonSummary(owner),
  currency: 'NGN',
  booked_ranges: [],
  blocked_dates: [],
  status: 'active',
  is_listed: true,
  city_id: listing.town_id,
  filter_keys: listFilterKeys(listing),
  due_at: null,
  created_at: START_MS,
};

const RENTAL: Rental = {
  ...buildDateRange(START_MS, 0, 2),
  id: 'rental',
  car_id: CAR.id,
  car: { ...listing, photo_url: null },
  owner_id: owner.id,
  owner: toPersonSummary(owner),
  borrower_id: borrower.id,
  borrower: toPersonSummary(borrower),
  days: 3,
  amount: 6000,
  currency: 'NGN',
  held_amount: 6000,
  refunded_amount: 0,
  status: 'approved',
  closure_reason: null,
  awaits_funds: false,
  respond_by_at: START_MS + DAY_MS,
  handed_over_at: null,
  return_claimed_at: null,
  return_denied_at: null,
  overdue_step: null,
  closed_at: null,
  condition_records: [],
  rated_by: [],
  due_at: null,
  created_at: START_MS,
};

const DOCUMENTS = {
  'cars/car': CAR,
  'carRecords/car': { owner_id: owner.id, plate, earnings: {}, paid_rental_count: 0 },
  'rentals/rental': RENTAL,
  'rentalPlates/rental': { plate },
  'profiles/owner': toProfile(owner),
  'profiles/borrower': toProfile(borrower),
};

async function pressControl(role: 'button' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('a match beyond the first page is reachable, and "no cars" is not shown before it', async () => {
  const hiddenCars = Array.from(
    { length: 12 },
    (_, index) =>
      [
        `cars/hidden${index}`,
        { ...CAR, id: `hidden${index}`, owner_id: 'blocked', daily_rate: 100 + index },
      ] as const,
  );
  const documents = {
    ...DOCUMENTS,
    ...Object.fromEntries(hiddenCars),
    'blockLists/borrower': { blocked_ids: ['blocked'] },
  };
  await renderScreen('BorrowCar', undefined, { user: borrower, documents });
  await screen.findByText(/there are more to check/);
  expect(screen.queryByText(/No cars/)).toBeNull();

  await pressControl('button', 'Keep looking');

  expect(await screen.findByText('Toyota Corolla')).toBeOnTheScreen();
});

test('searching by date hides a car that is taken, until the filters are cleared', async () => {
  const documents = { 'cars/car': { ...CAR, blocked_dates: ['2027-03-05'] } };
  await renderScreen('BorrowCar', undefined, { user: borrower, documents });
  await pressControl('button', 'Any dates');
  await pressControl('checkbox', /Friday 5 March/);
  await pressControl('button', 'Show cars');
  await screen.findByText('No cars match in Lagos');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByText('Toyota Corolla')).toBeOnTheScreen();
});

test('a link to a car that is not listed offers another car', async () => {
  await renderScreen('CarDetail', { carId: 'missing' }, { user: borrower });
  expect(await screen.findByRole('button', { name: 'Find another car' })).toBeOnTheScreen();
});

test('malformed dates in a link are ignored', async () => {
  const params = { carId: 'car', startDate: 'soon', endDate: '2027-02-30' };
  await renderScreen('CarDetail', params, { user: borrower, documents: DOCUMENTS });
  expect(await screen.findByRole('button', { name: 'Choose dates' })).toBeOnTheScreen();
});

test('the gallery shows the cover once it has a width', async () => {
  const photo_urls = ['a', 'b'].map((digit) => `/photo/${digit.repeat(32)}`);
  await renderScreen(
    'CarDetail',
    { carId: 'car' },
    { user: borrower, documents: { 'cars/car': { ...CAR, photo_urls } } },
  );
  fireEvent(await screen.findByText('1 / 2'), 'layout', {
    nativeEvent: { layout: { width: 328 } },
  });
  expect(await screen.findByLabelText('Photo 1 of 2')).toBeOnTheScreen();
});

test('saving an unchanged car sends its listing as it was', async () => {
  await renderScreen(
    'ListCar',
    { carId: 'car' },
    { user: owner, documents: DOCUMENTS, responses: { editCar: {} } },
  );
  await pressControl('button', 'Save');
  await screen.findByText('Earned so far');
  expect(listCallInputs('editCar')).toEqual([{ car_id: 'car', listing: { ...listing, plate } }]);
});

test('a daily rate past the limit names the limit', async () => {
  await renderScreen('ListCar', undefined, { user: owner });
  fireEvent.changeText(await screen.findByLabelText(/Daily rate/), '1,000,001');
  await pressControl('button', 'Save');
  expect(await screen.findByText('Enter no more than ₦1,000,000.')).toBeOnTheScreen();
});

test('blocking days sends only the changes', async () => {
  const documents = { 'cars/car': { ...CAR, blocked_dates: ['2027-03-05', '2027-03-06'] } };
  await renderScreen(
    'BlockDays',
    { carId: 'car' },
    { user: owner, documents, responses: { changeBlockedDates: {} } },
  );
  await pressControl('checkbox', /Friday 5 March/);
  await pressControl('checkbox', /Monday 8 March/);
  await pressControl('button', 'Save');
  expect(listCallInputs('changeBlockedDates')).toEqual([
    { car_id: 'car', block: ['2027-03-08'], unblock: ['2027-03-05'] },
  ]);
});

test('before the handover the owner is told to keep the keys, and has no return button', async () => {
  await renderScreen('Rental', { rentalId: 'rental' }, { user: owner, documents: DOCUMENTS });
  expect(await screen.findByText(/Keep the keys until Amina confirms/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm return' })).toBeNull();
});

test.each([
  ['Request expired', { status: 'requested', respond_by_at: START_MS }],
  ['Never handed over', buildDateRange(START_MS, -3, -1)],
  ['Overdue', { status: 'active', ...buildDateRange(START_MS, -3, -1) }],
])('a rental shows "%s" before the sweep has run', async (title, overrides) => {
  const documents = { ...DOCUMENTS, 'rentals/rental': { ...RENTAL, ...overrides } };
  await renderScreen('Rental', { rentalId: 'rental' }, { user: borrower, documents });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('offline, a live rental that was never opened shows its plate and disables its command', async () => {
  await renderScreen('RentalRequests', undefined, { user: borrower, documents: DOCUMENTS });
  await screen.findByText('Ready for handover');
  await setOnline(false);

  await pressControl('button', /Toyota Corolla/);

  expect(await screen.findByText(plate)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm handover' })).toBeDisabled();
});

test('a condition record needs all four photos', async () => {
  await renderScreen(
    'RecordCondition',
    { rentalId: 'rental', stage: 'handover' },
    { user: borrower },
  );
  await pressControl('button', 'Save record');
  expect(await screen.findAllByText('Add this photo.')).toHaveLength(4);
});

describe('Home', () => {
  function renderHome(startOffset: number, endOffset: number) {
    const rental = { ...RENTAL, ...buildDateRange(START_MS, startOffset, endOffset) };
    return renderApp({ user: borrower, documents: { ...DOCUMENTS, 'rentals/rental': rental } });
  }

  test('opens the next approved rental', async () => {
    await renderHome(2, 3);
    await pressControl('button', /Your next rental/);
    expect(getCurrentRoute()).toMatchObject({ name: 'Rental', params: { rentalId: RENTAL.id } });
  });

  test('omits a rental that ended without a handover', async () => {
    await renderHome(-3, -2);
    expect(screen.queryByText('Toyota Corolla')).toBeNull();
  });
});
