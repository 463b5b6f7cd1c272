import {
  contract,
  envelopeSchema,
  type CallableName,
  type CallOutput,
} from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import type { CallableKind } from '@ayari/domain/callables';
import type { ZodType, ZodTypeDef } from 'zod/v3';
import { getCollection } from './core/collections';
import { isContentionError } from './core/contention';
import type { Caller, CommandHandler, HandlerByKind } from './core/handler';
import { createRequestKey, replayOutput, runOnce, type RequestKey } from './core/replay';
import type { Server } from './core/server';
import type { Transaction } from './core/transaction';
import { requireActiveUser } from './core/users';
import { HANDLERS } from './features';

type UntypedHandlers = HandlerByKind<unknown, object>;
type Route = {
  [Kind in CallableKind]: { kind: Kind; handler: UntypedHandlers[Kind] };
}[CallableKind];

function parseOrRefuse<Value>(schema: ZodType<Value, ZodTypeDef, unknown>, data: unknown): Value {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new Refusal('invalid_input', { field: result.error.issues[0]?.path.join('.') });
}

async function readActiveUser(server: Server, uid: string, tx?: Transaction) {
  const reference = getCollection(server.db, 'users').doc(uid);
  return requireActiveUser(tx ? await tx.read(reference) : (await reference.get()).data());
}

/** Many people can want one ride or one car at the same moment. */
function getQueueKey(input: unknown): string | undefined {
  const { ride_id, car_id } = input as { ride_id?: string; car_id?: string };
  return ride_id ?? car_id;
}

async function runCommand<Actor>(
  server: Server,
  key: RequestKey,
  handler: CommandHandler<Actor, unknown, object>,
  input: unknown,
  getActor: (tx?: Transaction) => Actor | Promise<Actor>,
): Promise<object> {
  if (!('prepare' in handler)) {
    return runOnce(
      server,
      key,
      async (tx) => handler(tx, await getActor(tx), input),
      getQueueKey(input),
    );
  }
  // A repeat must not depend on the provider that `prepare` calls, which may be down by now.
  const record = (await getCollection(server.db, 'requests').doc(key.id).get()).data();
  if (record) return replayOutput(record, key);
  const prepared = await handler.prepare(server, await getActor(), input);
  return runOnce(server, key, async (tx) => prepared(tx, await getActor(tx)));
}

async function routeCall(server: Server, name: CallableName, caller: Caller, body: unknown) {
  const route = { kind: contract[name].kind, handler: HANDLERS[name] } as Route;
  const envelope = parseOrRefuse(envelopeSchema, body);
  const parseInput = () => parseOrRefuse<unknown>(contract[name].input, envelope.input);
  if (route.kind === 'public') return route.handler(server, caller, parseInput());

  const { uid } = caller;
  if (uid === null) throw new Refusal('unauthenticated');
  const input = parseInput();
  if (route.kind === 'query')
    return route.handler(server, await readActiveUser(server, uid), input);

  const key = createRequestKey(uid, name, envelope.request_id, input);
  if (route.kind === 'account') return runCommand(server, key, route.handler, input, () => uid);
  return runCommand(server, key, route.handler, input, (tx) => readActiveUser(server, uid, tx));
}

/** Checks sign-in, standing and input, replays a repeated request id, and runs the handler. */
export async function dispatchCall<Name extends CallableName>(
  server: Server,
  name: Name,
  caller: Caller,
  body: unknown,
): Promise<CallOutput<Name>> {
  try {
    return await routeCall(server, name, caller, body);
  } catch (error) {
    throw isContentionError(error) ? new Refusal('busy') : error;
  }
}
