import { getDocs } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { buildRouteAlertsQuery, buildSearchAlertQuery } from '../../src/services/queries/alerts';
import { buildTripCardsQuery } from '../../src/services/queries/riding';
import { createAlert } from '../support/alerts';
import { setUpAcceptedBooking } from '../support/rides';
import { setUpRules } from '../support/rules';

const { server, connectAs } = setUpRules();

const listIds = async (query) => (await getDocs(query)).docs.map((snapshot) => snapshot.id);

describe('routeAlerts', () => {
  async function setUpAlert() {
    const { id: uid } = await server.createUser();
    return { uid, alert: await server.getDocument('routeAlerts', await createAlert(server, uid)) };
  }

  test('the owner lists her alerts', async () => {
    const { uid, alert } = await setUpAlert();
    expect(await listIds(buildRouteAlertsQuery(connectAs(uid), uid))).toEqual([alert.id]);
  });

  test('the owner finds the alert of one search', async () => {
    const { uid, alert } = await setUpAlert();
    const query = buildSearchAlertQuery(connectAs(uid), { uid, searchKey: alert.search_key });
    expect(await listIds(query)).toEqual([alert.id]);
  });
});

describe('the trip card prefetch', () => {
  test('returns the passenger’s cards', async () => {
    const { passenger, booking } = await setUpAcceptedBooking(server);
    const arg = { uid: passenger.id, bookingIds: [booking.id] };
    expect(await listIds(buildTripCardsQuery(connectAs(passenger.id), arg))).toEqual([booking.id]);
  });
});
