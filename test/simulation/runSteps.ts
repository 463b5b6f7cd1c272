import type { CallableName } from '@ayari/domain/contract';
import { DAY_MS } from '@ayari/domain/time/durations';

import { getOrdersKey, updateOrder } from '../../dev/standIns/providerOrders';
import { createAuditedServer, type AuditedServer } from './auditedServer';
import { HAS_STATUS_OUTAGE, PROVIDER_NAMES } from './providerFaults';
import { createRandom } from './random';
import { sendCall } from './sendCall';
import { addCount, countTransitions, type Statistics } from './statistics';
import {
  addModeratorAction,
  affectsInvariants,
  ENVIRONMENT_EVENTS,
  needsDecision,
  runSweeps,
} from './workload/environment';
import type { Command, Step } from './workload/steps';
import { CURRENCIES } from './workload/wallet';

const INITIAL_USER_COUNT = 12;
const INITIAL_AMOUNT = 8000;

/** One round each for the deadlines, the moderators' decisions and the providers' last checks. */
const FINAL_ROUND_COUNT = 3;

export interface RunResult {
  statistics: Statistics;
  /** One line per command. */
  trace: string[];
  startedStepCount: number;
  violation?: string;
}

async function createUsers(server: AuditedServer): Promise<void> {
  for (let index = 0; index < INITIAL_USER_COUNT; index += 1) {
    const { id } = await server.createUser({
      id: `user${index}`,
      gender: index % 3 === 0 ? 'male' : 'female',
      ...(index === 1 && { verified_phone: null }),
    });
    for (const currency of CURRENCIES) await server.fundWallet(id, INITIAL_AMOUNT, currency);
  }
}

async function runCommand(server: AuditedServer, command: Command, result: RunResult) {
  const { name, delivery, seed } = command;
  const context = { server, state: server.getState(), random: createRandom(seed) };
  const prefix = `${result.startedStepCount} ${new Date(server.clock.now()).toISOString()} ${name}`;
  if (name in ENVIRONMENT_EVENTS) {
    result.trace.push(prefix);
    addCount(result.statistics, `event ${name}`);
    await ENVIRONMENT_EVENTS[name].apply(context);
    return;
  }
  const record = await sendCall(context, name as CallableName, delivery);
  if (!record) return;
  const { uid, input, outcomes } = record;
  result.trace.push(`${prefix} ${uid} ${delivery} ${JSON.stringify(input)} -> ${outcomes}`);
  for (const outcome of outcomes) addCount(result.statistics, `call ${name} ${outcome}`);
  if (outcomes.length > 1) addCount(result.statistics, `repeat ${delivery}`);
}

async function runStep(server: AuditedServer, step: Step, result: RunResult): Promise<void> {
  const settlements = await Promise.allSettled(
    step.map((command) => runCommand(server, command, result)),
  );
  const rejection = settlements.find((settlement) => settlement.status === 'rejected');
  if (rejection) throw rejection.reason;
  if (step.length > 1) addCount(result.statistics, 'step concurrent');
  const changes = await server.runAudit({ isSwept: step.some(({ name }) => name === 'runSweeps') });
  for (const change of changes) countTransitions(result.statistics, change);
}

function restoreProviders(server: AuditedServer): void {
  server.store.write(HAS_STATUS_OUTAGE, false);
  for (const name of PROVIDER_NAMES) server.setBehavior(name, 'succeed');
  // A gateway expires the charges that nobody has paid.
  for (const { reference, behavior, nextStep } of server.store.read(
    getOrdersKey('paymentGateway'),
  )) {
    if (behavior !== 'checkout' || !nextStep) continue;
    updateOrder(server.store, 'paymentGateway', reference, { behavior: 'fail' });
  }
}

/** No user acts and no webhook arrives: sweeps and moderators alone must finish everything. */
async function finishRun(server: AuditedServer): Promise<void> {
  restoreProviders(server);
  for (let round = 1; round <= FINAL_ROUND_COUNT; round += 1) {
    for (const { context_path } of server.getState().reports.filter(needsDecision)) {
      await addModeratorAction({ server }, { action: 'release', target: context_path });
    }
    await server.runAudit();
    const events = server.eventQueue.splice(0).filter(affectsInvariants);
    for (const event of events) await server.runTriggers(event.path, event);
    server.clock.advanceTime(30 * DAY_MS);
    await runSweeps({ server });
    await server.runAudit({ isSwept: true, isFinal: round === FINAL_ROUND_COUNT });
  }
}

/** Runs `steps` on an empty project with an audit after each, and stops at the first violation. */
export async function runSteps(steps: Step[]): Promise<RunResult> {
  const server = createAuditedServer();
  const result: RunResult = { statistics: {}, trace: [], startedStepCount: 0 };
  try {
    await createUsers(server);
    for (const change of await server.runAudit()) countTransitions(result.statistics, change);
    for (const step of steps) {
      result.startedStepCount += 1;
      await runStep(server, step, result);
    }
    await finishRun(server);
  } catch (error) {
    result.violation = (error as Error).stack;
  }
  await server.closeProject();
  return result;
}
