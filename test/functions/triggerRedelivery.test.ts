import { expect, onTestFinished, test } from 'vitest';

import { PUSH_LOG } from '../../dev/standIns/pushNotifier';
import { SMS_INBOX } from '../../dev/standIns/smsSender';
import { TRIGGERS } from '../../functions/src/triggers';
import { createAuditedServer, type AuditedServer } from '../simulation/auditedServer';
import { buildProfileInput } from '../support/accounts';
import { listTestCar, setUpRental } from '../support/rentals';
import {
  buildRideDraft,
  setUpAcceptedBooking,
  setUpRequest,
  setUpRide,
  TOWN_IDS,
} from '../support/rides';
import { createFundedUser } from '../support/wallet';

type Scenario = [
  triggerName: string,
  description: string,
  (server: AuditedServer) => Promise<unknown>,
];

async function createGroup(server: AuditedServer) {
  const [admin, member] = [await server.createUser(), await server.createUser()];
  const key = await server.call(admin.id, 'createGroup', {
    name: 'Traders',
    user_ids: [member.id],
  });
  return { admin, member, key };
}

const SCENARIOS: Scenario[] = [
  ['watchBalance', 'a changed balance', createFundedUser],
  ['watchWalletTx', 'a new row', createFundedUser],
  [
    'propagateUserChange',
    'a suspended driver',
    async (server) => {
      const { driver } = await setUpAcceptedBooking(server);
      await server.runAudit();
      await server.db.doc(`users/${driver.id}`).update({ status: 'suspended' });
    },
  ],
  [
    'propagateUserChange',
    'a suspended car owner',
    async (server) => {
      const { owner } = await setUpRental(server, 'approved');
      await server.runAudit();
      await server.db.doc(`users/${owner.id}`).update({ status: 'suspended' });
    },
  ],
  [
    'propagateUserChange',
    'a new name',
    async (server) => {
      const { driver } = await setUpRequest(server);
      await server.runAudit();
      await server.call(driver.id, 'saveProfile', buildProfileInput());
    },
  ],
  [
    'propagateUserChange',
    'a deleted account',
    async (server) => {
      const { owner_id } = await listTestCar(server, (await server.createUser()).id);
      await server.runAudit();
      await server.call(owner_id, 'deleteAccount', { forfeits: [] });
    },
  ],
  [
    'runModeratorAction',
    'a refund',
    async (server) => {
      const { booking } = await setUpAcceptedBooking(server);
      server.clock.setTime(booking.depart_at);
      await server.call(booking.passenger_id, 'openDispute', {
        booking_id: booking.id,
        reason: 'driver_no_show',
        details: '',
      });
      await server.db
        .collection('moderatorActions')
        .add({ action: 'refund', target: `bookings/${booking.id}` });
    },
  ],
  [
    'notifyRouteAlerts',
    'a matching ride',
    async (server) => {
      await server.call((await server.createUser()).id, 'createRouteAlert', {
        from_town: TOWN_IDS.lagos,
        to_town: TOWN_IDS.ore,
        date: buildRideDraft(server.clock.now()).date,
        seats: 1,
        women_only: false,
      });
      await setUpRide(server);
    },
  ],
  [
    'propagateMessage',
    'a new message',
    async (server) => {
      const { admin, key } = await createGroup(server);
      await server.db.collection(`conversations/${key.conversation_id}/messages`).add({
        sender_id: admin.id,
        sender_name: admin.display_name,
        text: 'Good morning',
        photo_url: null,
        event: null,
        created_at: new Date(),
      });
    },
  ],
  [
    'propagateReadMarker',
    'a read message',
    async (server) => {
      const { member, key } = await createGroup(server);
      await server.runAudit();
      await server.db
        .doc(`conversations/${key.conversation_id}/readMarkers/${member.id}`)
        .update({ read_at: new Date() });
    },
  ],
  [
    'purgeConversation',
    'an empty group',
    async (server) => {
      const { admin, member, key } = await createGroup(server);
      await server.runAudit();
      for (const { id } of [member, admin]) await server.call(id, 'leaveGroup', key);
    },
  ],
];

async function readEffects({ db, store, writtenPaths }: AuditedServer) {
  const snapshots = await db.getAll(...[...new Set(writtenPaths)].map((path) => db.doc(path)));
  return {
    documents: Object.fromEntries(
      snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]),
    ),
    pushes: store.read(PUSH_LOG),
    texts: store.read(SMS_INBOX),
  };
}

test('every trigger has a scenario', () => {
  expect(new Set(SCENARIOS.map(([name]) => name))).toEqual(new Set(Object.keys(TRIGGERS)));
});

test.each(SCENARIOS)('%s ignores repeated, reordered events for %s', async (name, _, setUp) => {
  const server = createAuditedServer();
  onTestFinished(server.closeProject);
  await setUp(server);
  await server.runAudit();
  const collection = TRIGGERS[name]!.document.split('/').at(-2);
  const events = server.eventQueue.filter((event) => event.collection === collection);
  const initialEffects = await readEffects(server);
  for (const event of events) await server.runTriggers(event.path, event);
  const expectedEffects = await readEffects(server);
  expect(expectedEffects).not.toEqual(initialEffects);

  for (const event of events.reverse()) await server.runTriggers(event.path, event);

  expect(await readEffects(server)).toEqual(expectedEffects);
});
