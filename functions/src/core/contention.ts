import { GrpcStatus } from 'firebase-admin/firestore';
import type { Server } from './server';

/** Per instance and key, the completion of the last queued task. */
const queueTails = new WeakMap<Server, Map<string, Promise<unknown>>>();

/** The transaction lost its locks to concurrent writers, and committed nothing. */
export function isContentionError(error: unknown): boolean {
  if (!(error instanceof Error && 'code' in error)) return false;
  // A read that follows the abort of its transaction is answered as an invalid argument.
  const isReadAfterAbort =
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    /transaction (has expired|is invalid)/i.test(error.message);
  return error.code === GrpcStatus.ABORTED || isReadAfterAbort;
}

/**
 * Runs this instance's tasks with the same `key` one at a time. Transactions on one document abort
 * each other, so a crowd is served faster in sequence. Correctness never depends on this queue.
 */
export async function runInQueue<Result>(
  server: Server,
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const tails = queueTails.get(server) ?? new Map<string, Promise<unknown>>();
  queueTails.set(server, tails);
  const result = Promise.allSettled([tails.get(key)]).then(task);
  tails.set(key, result);
  try {
    return await result;
  } finally {
    if (tails.get(key) === result) tails.delete(key);
  }
}
