import { getSearchKey, listSearchKeys } from '@ayari/domain/rides/search';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { DAY_MS } from '@ayari/domain/time/durations';
import { screen, userEvent } from '@testing-library/react-native';

import { SEARCH_PAGE_SIZE } from '../../src/redux/api/rides';
import { buildRide } from '../support/rideDocuments';
import { buildRideDraft, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';
import { buildUser } from '../support/users';
import { listCallInputs } from './support/backend';
import { getCurrentRoute, renderScreen, setOnline } from './support/renderApp';

const user = buildUser();
const EMPTY_TITLE = 'No rides yet on this route';
const CRITERIA = {
  fromTownId: TOWN_IDS.sagamu,
  toTownId: TOWN_IDS.ore,
  date: buildRideDraft(START_MS).date,
  seats: 2,
  womenOnly: false,
};
const ALERT_INPUT = {
  from_town: CRITERIA.fromTownId,
  to_town: CRITERIA.toTownId,
  date: CRITERIA.date,
  seats: CRITERIA.seats,
  women_only: false,
};
const ALERT = {
  ...ALERT_INPUT,
  user_id: user.id,
  search_key: getSearchKey(CRITERIA.fromTownId, CRITERIA.toTownId, CRITERIA.date),
  due_at: START_MS + 4 * DAY_MS,
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

const toDocuments = (...rides) =>
  Object.fromEntries(
    rides.map((ride) => [`rides/${ride.id}`, { ...ride, search_keys: listSearchKeys(ride) }]),
  );

const renderResults = (documents, options = {}) =>
  renderScreen('RideResults', CRITERIA, { user, documents, ...options });

describe('Find a ride', () => {
  test.each([
    ['female', 1],
    ['male', 0],
    ['undisclosed', 0],
  ] as const)('a user whose gender is %s sees %i women-only toggles', async (gender, count) => {
    await renderScreen('FindRide', undefined, { user: buildUser({ gender }) });
    expect(screen.queryAllByLabelText('Women only')).toHaveLength(count);
  });

  test('asks for a missing destination', async () => {
    await renderScreen('FindRide');
    await pressButton('Search');
    expect(await screen.findByText('Choose a town from the list.')).toBeOnTheScreen();
  });

  test('swaps the two towns', async () => {
    await renderScreen('FindRide');
    await pressButton('Swap the two towns');
    expect(screen.getByRole('button', { name: 'To, Lagos' })).toBeOnTheScreen();
  });
});

describe('Results', () => {
  test('a card shows the price and free seats of the searched segment', async () => {
    const ride = buildRide({ leg_prices: [100, 300, 200], leg_seats_taken: [3, 1, 0] });
    await renderResults(toDocuments(ride));
    expect(screen.getByText('₦300')).toBeOnTheScreen();
    expect(screen.getByText('2 seats left')).toBeOnTheScreen();
  });

  test('hides the rides of a blocked driver', async () => {
    const ride = buildRide();
    const blockList = { blocked_ids: [ride.driver_id] };
    await renderResults({ ...toDocuments(ride), [`blockLists/${user.id}`]: blockList });
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  describe('when only the second page holds a match', () => {
    const earlyRides = Array.from({ length: SEARCH_PAGE_SIZE }, (_, index) =>
      buildRide({ id: `early${index}` }, { seats_total: 1, time: '06:00' }),
    );
    beforeEach(() => renderResults(toDocuments(...earlyRides, buildRide())));

    test.each([true, false])('does not say that there are none (online: %s)', async (isOnline) => {
      await setOnline(isOnline);
      expect(screen.getByText(/Later ones still may/)).toBeOnTheScreen();
      expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
    });

    test('Show more finds it', async () => {
      await pressButton('Show more');
      expect(await screen.findByText('3 seats left')).toBeOnTheScreen();
    });
  });

  test('lists nearby days under the empty state', async () => {
    await renderResults(toDocuments(buildRide({}, { date: addDaysToDate(CRITERIA.date, 2) })));
    expect(await screen.findByText('Same route, other days')).toBeOnTheScreen();
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('offline, a result that was never opened opens with Book disabled', async () => {
    await renderResults(toDocuments(buildRide()));
    await setOnline(false);
    await pressButton(/per seat/);
    expect(await screen.findByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('a link with an unknown town offers a new search', async () => {
    await renderScreen('RideResults', { ...CRITERIA, toTownId: 'unknown' });
    await pressButton('Find a ride');
    expect(getCurrentRoute()?.name).toBe('FindRide');
  });
});

describe('Route alerts', () => {
  test('Alert me sends the search', async () => {
    await renderResults({}, { responses: { createRouteAlert: { alert_id: 'alert1' } } });
    await pressButton('Alert me');
    expect(listCallInputs('createRouteAlert')).toEqual([ALERT_INPUT]);
  });

  test('the empty state says when the alert exists', async () => {
    await renderResults({ 'routeAlerts/alert1': ALERT });
    expect(await screen.findByText('Alert is on')).toBeOnTheScreen();
  });

  test('the list removes an alert', async () => {
    const documents = { 'routeAlerts/alert1': ALERT };
    const responses = { removeRouteAlert: {} };
    await renderScreen('RouteAlerts', undefined, { user, documents, responses });
    await pressButton(/^Remove the alert for Sagamu → Ore/);
    expect(listCallInputs('removeRouteAlert')).toEqual([{ alert_id: 'alert1' }]);
  });

  test('the list omits an expired alert that has not been swept', async () => {
    const documents = { 'routeAlerts/alert1': { ...ALERT, due_at: START_MS } };
    await renderScreen('RouteAlerts', undefined, { user, documents });
    expect(screen.getByText('No route alerts')).toBeOnTheScreen();
  });
});
