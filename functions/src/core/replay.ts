import { createHash } from 'node:crypto';
import type { RequestRecord } from '@ayari/domain/collections';
import { Refusal } from '@ayari/domain/errors';
import { DAY_MS } from '@ayari/domain/time/durations';
import type { CommandResult } from './handler';
import type { Server } from './server';
import { runTransaction, type Transaction } from './transaction';

/** Much longer than the phone keeps an unanswered request id. */
const REQUEST_LIFETIME_MS = 30 * DAY_MS;

export type RequestKey = Pick<RequestRecord, 'id' | 'input_hash'>;

export function createRequestKey(
  uid: string,
  name: string,
  requestId: string,
  input: unknown,
): RequestKey {
  const inputHash = createHash('sha256').update(JSON.stringify(input)).digest('base64url');
  return { id: `${uid}:${name}:${requestId}`, input_hash: inputHash };
}

export function replayOutput(record: RequestRecord, key: RequestKey): object {
  if (record.input_hash !== key.input_hash) throw new Refusal('request_id_reused');
  return JSON.parse(record.output_json) as object;
}

/** Commits `operation` together with its result, or returns the result that `key` already has. */
export async function runOnce(
  server: Server,
  key: RequestKey,
  operation: (tx: Transaction) => CommandResult<object>,
  queueKey?: string,
): Promise<object> {
  async function runOrReplay(tx: Transaction) {
    const record = await tx.find('requests', key.id);
    if (record) return replayOutput(record, key);
    const output = await operation(tx);
    if (output instanceof Refusal) return output;
    tx.set('requests', {
      ...key,
      output_json: JSON.stringify(output),
      expires_at: tx.nowMs + REQUEST_LIFETIME_MS,
    });
    return output;
  }

  const result = await runTransaction(server, runOrReplay, queueKey);
  if (result instanceof Refusal) throw result;
  return result;
}
