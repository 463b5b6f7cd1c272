import { DAY_MS } from '@ayari/domain/time/durations';
import { expect, onTestFinished } from 'vitest';

import { SWEEP_TIME_LIMIT_MS, SWEEP_TIMEOUT_MS } from '../../functions/src/sweep';
import { createAuditedServer, type AuditedServer } from '../simulation/auditedServer';
import { uploadTestPhoto } from '../support/photos';
import { buildDateRange, listTestCar, setUpRental } from '../support/rentals';
import { setUpAcceptedBooking, setUpRequest, TOWN_IDS } from '../support/rides';
import { AIRTIME, createFundedUser } from '../support/wallet';
import { cloneDocuments } from './cloneDocuments';

const BACKLOG_AGE_MS = 8 * DAY_MS;
const MALFORMED_ID = 'malformed';
const MONEY = { amount: 1000, currency: 'NGN' } as const;

function getFutureDate(server: AuditedServer, dayCount: number): string {
  return buildDateRange(server.clock.now(), 0, dayCount).end_date;
}

async function startPendingOperation(server: AuditedServer, name, input): Promise<void> {
  const provider = name === 'recharge' ? 'rechargeProvider' : 'paymentGateway';
  const uid = await createFundedUser(server);
  server.setBehavior(provider, 'never_call_back');
  await server.call(uid, name, input);
  server.setBehavior(provider, 'succeed');
}

/** By collection: creates one document that is due within BACKLOG_AGE_MS. */
const DUE_DOCUMENT_CREATORS: Record<string, (server: AuditedServer) => Promise<unknown>> = {
  rides: (server) =>
    setUpAcceptedBooking(server, { date: getFutureDate(server, 5), time: '21:00' }),
  bookings: (server) => setUpRequest(server, { date: getFutureDate(server, 30) }),
  rentals: (server) => setUpRental(server, 'approved'),
  topUps: (server) => startPendingOperation(server, 'topUp', MONEY),
  recharges: (server) => startPendingOperation(server, 'recharge', AIRTIME),
  withdrawals: (server) => startPendingOperation(server, 'withdraw', MONEY),
  photos: async (server) => uploadTestPhoto(server, (await server.createUser()).id),
  async cars(server) {
    const owner = await server.createUser();
    await listTestCar(server, owner.id, { available_to: getFutureDate(server, 1) });
  },
  async routeAlerts(server) {
    await server.call((await server.createUser()).id, 'createRouteAlert', {
      from_town: TOWN_IDS.lagos,
      to_town: TOWN_IDS.ibadan,
      date: getFutureDate(server, 1),
      seats: 1,
      women_only: false,
    });
  },
  async balanceChecks(server) {
    const after = await server.getDocument('balances', `${await createFundedUser(server)}_NGN`);
    await server.runTriggers(`balances/${after.id}`, { after });
  },
};

export const BACKLOG_COLLECTIONS = Object.keys(DUE_DOCUMENT_CREATORS);

/** Runs the sweeps until a run ends before the time limit, which means that nothing is left. */
async function clearBacklog(server: AuditedServer, runNumber = 1): Promise<number> {
  const startMs = performance.now();
  const { processedCount } = await server.runSweeps();
  const durationMs = Math.round(performance.now() - startMs);
  console.log(`Run ${runNumber} processed ${processedCount} documents in ${durationMs} ms.`);
  expect(durationMs).toBeLessThan(SWEEP_TIMEOUT_MS);
  if (durationMs < SWEEP_TIME_LIMIT_MS) return processedCount;
  return processedCount + (await clearBacklog(server, runNumber + 1));
}

/** Spreads at least `documentCount` due documents over `collections`, behind malformed ones. */
export async function expectBacklogCleared(
  collections: string[],
  documentCount: number,
): Promise<void> {
  const server = createAuditedServer();
  onTestFinished(server.closeProject);
  for (const name of collections) await DUE_DOCUMENT_CREATORS[name]!(server);
  // The top-ups that funded the wallets are not part of the backlog.
  for (const { id } of await server.listDocuments('topUps', { status: 'succeeded' })) {
    await server.db.doc(`topUps/${id}`).update({ due_at: null });
  }
  await cloneDocuments(server, Math.ceil(documentCount / collections.length) - 1);
  for (const name of collections)
    await server.db.doc(`${name}/${MALFORMED_ID}`).set({ due_at: new Date(0) });
  server.clock.advanceTime(BACKLOG_AGE_MS);

  const processedCount = await clearBacklog(server);

  expect(processedCount).toBeGreaterThanOrEqual(documentCount);
  for (const name of collections) {
    const { docs } = await server.db
      .collection(name)
      .where('due_at', '<=', new Date(server.clock.now()))
      .get();
    expect(docs.filter(({ id }) => id !== MALFORMED_ID).length, `${name} still due`).toBe(0);
    await server.db.doc(`${name}/${MALFORMED_ID}`).delete();
  }
  await server.runAudit({ isSwept: true });
}
