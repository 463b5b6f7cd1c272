import { GENDERS } from '@ayari/domain/accounts/documents';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ayari/domain/time/durations';

import { BEHAVIORS, type Behavior } from '../../../dev/standIns/behaviors';
import { getOrdersKey, updateOrder, type OrderRecord } from '../../../dev/standIns/providerOrders';
import { deliverCallbacks } from '../../../dev/standIns/providerWebhooks';
import { isContentionError } from '../../../functions/src/core/contention';
import { HAS_STATUS_OUTAGE, PROVIDER_NAMES } from '../providerFaults';
import type { DocumentEvent, State } from '../replica';
import { pickTarget, pickUser, type Context } from './context';

// What happens to the server besides calls: time, triggers, moderators and providers.

/** The chat, alert and balance-check triggers move no money or seat, and would dominate the cost. */
const SAMPLED_EVENT_PERCENT = 10;

/** Resolves with `false` if `operation` lost a lock, after which the platform would retry it. */
async function tryUnderContention(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (!isContentionError(error)) throw error;
    return false;
  }
}

function advanceClock({ server, random }: Context): void {
  const hourCount = random.pickBoolean(5) ? 50 : random.pickInteger(1, 12);
  server.clock.advanceTime(
    random.pickBoolean(75) ? hourCount * HOUR_MS : random.pickValue(10 * SECOND_MS, 16 * MINUTE_MS),
  );
}

/** Stops on the next deadline, or one second before it. */
function jumpToDeadline({ server, state, random }: Context): void {
  const deadlines = [
    ...[...state.rides, ...state.bookings, ...state.rentals].flatMap(({ due_at }) => due_at ?? []),
    ...state.bookings.map(({ depart_at }) => depart_at - DAY_MS),
  ].filter((deadlineMs) => deadlineMs > server.clock.now());
  if (deadlines.length === 0) return;
  server.clock.setTime(Math.min(...deadlines) - random.pickValue(0, SECOND_MS));
}

export async function runSweeps({ server }: Pick<Context, 'server'>): Promise<void> {
  // A document that loses a lock stays due, so only a failure in the next run too is a fault.
  if ((await server.runSweeps()).failedCount === 0) return;
  const { failedCount } = await server.runSweeps();
  if (failedCount > 0)
    throw new Error(`${failedCount} documents failed in two consecutive sweeps.`);
}

export function affectsInvariants({ collection }: DocumentEvent): boolean {
  return collection === 'users' || collection === 'moderatorActions';
}

/** Delivers the queued events in random order. Some stay queued, and so arrive again later. */
async function deliverEvents({ server, random }: Context): Promise<void> {
  const events = server.eventQueue
    .splice(0)
    .filter((event) => affectsInvariants(event) || random.pickBoolean(SAMPLED_EVENT_PERCENT));
  while (events.length > 0) {
    const event = events.splice(random.pickInteger(0, events.length - 1), 1)[0]!;
    const isDelivered = await tryUnderContention(server.runTriggers(event.path, event));
    if (!isDelivered || random.pickBoolean(10)) server.eventQueue.push(event);
  }
}

async function editUser({ server }: Context, uid: string, fields: object): Promise<void> {
  const reference = server.db.doc(`users/${uid}`);
  const edit = server.db.runTransaction(async (tx) => {
    if (!(await tx.get(reference)).get('deleted_at')) tx.update(reference, fields);
  });
  await tryUnderContention(edit);
}

function suspendUser(context: Context): Promise<void> {
  const status = context.random.pickValue('suspended', 'suspended', 'Actve');
  return editUser(context, pickUser(context).id, { status });
}

async function restoreUser(context: Context): Promise<void> {
  const user = context.state.users.find(
    ({ status }) => status !== 'active' && status !== 'deleted',
  );
  if (user) await editUser(context, user.id, { status: 'active' });
}

export async function addModeratorAction({ server }: Pick<Context, 'server'>, fields: object) {
  await server.db.collection('moderatorActions').add(fields);
}

/** Either through an action, or by editing the field in the console. */
function correctGender(context: Context): Promise<void> {
  const { id } = pickUser(context);
  const gender = context.random.pickValue('female', 'female', ...GENDERS);
  return context.random.pickBoolean()
    ? addModeratorAction(context, { action: 'set gender', target: `users/${id}`, gender })
    : editUser(context, id, { gender });
}

export function needsDecision({ category, status }: State['reports'][number]): boolean {
  return status === 'open' && (category === 'dispute' || category === 'overdue_rental');
}

async function decideReport(context: Context): Promise<void> {
  const report = pickTarget(context.random, context.state.reports, needsDecision);
  const action = context.random.pickValue('refund', 'release');
  if (report) await addModeratorAction(context, { action, target: report.context_path });
}

async function hideRating(context: Context): Promise<void> {
  const rating = context.random.pickItem(context.state.ratings);
  if (!rating) return;
  await addModeratorAction(context, { action: 'hide rating', target: `ratings/${rating.id}` });
}

function changeProviders({ server, random }: Context): void {
  for (const name of PROVIDER_NAMES) {
    server.setBehavior(name, random.pickValue('succeed', 'succeed', ...BEHAVIORS[name]));
  }
  server.setBehavior('smsSender', random.pickBoolean(10) ? 'fail' : 'succeed');
  server.store.write(HAS_STATUS_OUTAGE, random.pickBoolean(20));
}

function getRevisedBehavior({ behavior, nextStep }: OrderRecord): Behavior<'paymentGateway'> {
  if (behavior === 'succeed' || behavior === 'wrong_amount') return 'reverse';
  const isUnpaidCharge = nextStep && (behavior === 'checkout' || behavior === 'fail');
  return isUnpaidCharge ? 'succeed' : behavior;
}

/** Within 12 hours, an unpaid charge is paid or a success is reversed. Its webhook can be lost. */
function reviseOrder({ server, random }: Context): void {
  const name = random.pickValue('paymentGateway', ...PROVIDER_NAMES);
  const orders = server.store.read(getOrdersKey(name));
  const order = random.pickItem(
    orders.filter(({ receivedAtMs }) => server.clock.now() - receivedAtMs < 12 * HOUR_MS),
  );
  if (!order) return;
  updateOrder(server.store, name, order.reference, {
    behavior: getRevisedBehavior(order),
    hasCalledBack: random.pickBoolean(),
  });
}

export const ENVIRONMENT_EVENTS = {
  advanceClock: { weight: 9, apply: advanceClock },
  jumpToDeadline: { weight: 5, apply: jumpToDeadline },
  runSweeps: { weight: 5, apply: runSweeps },
  deliverEvents: { weight: 12, apply: deliverEvents },
  suspendUser: { weight: 1, apply: suspendUser },
  restoreUser: { weight: 2, apply: restoreUser },
  correctGender: { weight: 2, apply: correctGender },
  decideReport: { weight: 3, apply: decideReport },
  hideRating: { weight: 1, apply: hideRating },
  changeProviders: { weight: 10, apply: changeProviders },
  reviseOrder: { weight: 4, apply: reviseOrder },
  deliverWebhooks: {
    weight: 4,
    apply: ({ server }: Context) => tryUnderContention(deliverCallbacks(server, server.store)),
  },
};
