import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';

import { contract, type CallableName } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';

import { LOOPBACK_HOST } from '../../dev/localProject';
import type { Server } from '../../functions/src/core/server';
import { dispatchCall } from '../../functions/src/dispatchCall';
import { createCrashingServer } from './providerFaults';
import type { Random } from './random';
import { pickUser, type Call, type Context } from './workload/context';
import { CALL_GENERATORS, type Delivery } from './workload/steps';

const PROVIDER_CALLABLES: CallableName[] = ['topUp', 'withdraw', 'recharge'];

export interface CallRecord extends Call {
  /** `ok`, or the refusal code, for each time that the call was sent. */
  outcomes: string[];
}

/** Any other error is a violation, because a phone would get no usable answer. */
function catchRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

function corruptInput(input: Call['input'], random: Random): Call['input'] {
  const field = random.pickValue('unknown_field', ...Object.keys(input));
  return { ...input, [field]: random.pickValue<unknown>(null, -1, 0.5, 1, 1e15, 'absent', 'a/b') };
}

async function deliverCall(
  { server }: Context,
  name: CallableName,
  call: Call,
  delivery: Delivery,
) {
  const body = { request_id: randomUUID(), input: call.input };
  // Each request reaches an instance of its own, so that no in-memory queue hides a race.
  const sendRequest = (instance: Server = { ...server }): Promise<object> =>
    dispatchCall(instance, name, { uid: call.uid, ip: LOOPBACK_HOST }, body).then(
      (output) => contract[name].output.parse(output),
      catchRefusal,
    );

  switch (delivery) {
    case 'repeated':
      return [await sendRequest(), await sendRequest()];
    case 'duplicated':
      return Promise.all([sendRequest(), sendRequest()]);
    case 'crash_before_provider':
    case 'crash_after_provider':
      if (!PROVIDER_CALLABLES.includes(name)) return [await sendRequest()];
      return [await sendRequest(createCrashingServer(server, delivery)), await sendRequest()];
    default:
      return [await sendRequest()];
  }
}

/** Builds a call from the state and sends it. Returns `undefined` if the state allows none. */
export async function sendCall(
  context: Context,
  name: CallableName,
  delivery: Delivery,
): Promise<CallRecord | undefined> {
  // A generator's own preparatory call, such as the request for a sign-in code, can be refused.
  const generated = await Promise.resolve(CALL_GENERATORS[name].buildCall(context)).catch(
    catchRefusal,
  );
  if (!generated || generated instanceof Refusal) return undefined;
  const call: Call = { ...generated };
  if (delivery === 'other_user') call.uid = pickUser(context).id;
  if (delivery === 'corrupted') call.input = corruptInput(call.input, context.random);

  const results = await deliverCall(context, name, call, delivery);
  const outcomes = results.map((result) => (result instanceof Refusal ? result.code : 'ok'));
  const isReplayable = !['public', 'query'].includes(contract[name].kind);
  if (isReplayable && outcomes.length === 2 && outcomes[0] === 'ok' && outcomes[1] !== 'busy') {
    deepStrictEqual(results[1], results[0], `A repeat of ${name} returned another result.`);
  }
  return { ...call, outcomes };
}
