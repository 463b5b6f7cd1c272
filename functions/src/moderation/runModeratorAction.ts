import { Refusal } from '@ayari/domain/errors';
import { parseAction, readActionInput, type Action } from '@ayari/domain/moderation/actions';
import type { ModeratorAction } from '@ayari/domain/moderation/documents';
import { getCollection } from '../core/collections';
import type { Trigger } from '../core/feature';
import type { Server } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';
import { cancelWomenOnlyTrips } from '../rides/womenOnly';
import { applyAction, describeRefusal } from './applyAction';

type Outcome = Pick<ModeratorAction, 'status' | 'result'>;

function serializeInput(document: ModeratorAction): string {
  return JSON.stringify(readActionInput(document));
}

function isPending(document: ModeratorAction): boolean {
  return document.processed_input !== serializeInput(document);
}

/** Commits `operation` with its outcome, unless `document` was since processed, edited or deleted. */
function processOnce(
  server: Server,
  document: ModeratorAction,
  operation: (tx: Transaction) => Outcome | Promise<Outcome>,
): Promise<void> {
  const input = serializeInput(document);
  return runTransaction(server, async (tx) => {
    const stored = await tx.find('moderatorActions', document.id);
    if (!stored || !isPending(stored) || serializeInput(stored) !== input) return;
    const outcome = await operation(tx);
    tx.set('moderatorActions', {
      ...stored,
      ...outcome,
      processed_input: input,
      processed_at: tx.nowMs,
    });
  });
}

function recordFailure(server: Server, document: ModeratorAction, result: string): Promise<void> {
  return processOnce(server, document, () => ({ status: 'failed', result }));
}

async function commitAction(server: Server, document: ModeratorAction, action: Action) {
  const status = action.name === 'set gender' ? 'running' : 'done';
  try {
    await processOnce(server, document, async (tx) => ({
      status,
      result: await applyAction(tx, action),
    }));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await recordFailure(server, document, describeRefusal(error, action.target));
  }
}

/** The cancellations take a transaction each, so a retried event resumes them. */
async function finishGenderCorrection(server: Server, actionId: string, uid: string) {
  const actionReference = getCollection(server.db, 'moderatorActions').doc(actionId);
  if ((await actionReference.get()).data()?.status !== 'running') return;
  const user = await getCollection(server.db, 'users').doc(uid).get();
  if (user.data()?.gender !== 'female') await cancelWomenOnlyTrips(server, uid);
  await actionReference.update({ status: 'done' });
}

export const runModeratorAction: Trigger<ModeratorAction> = {
  document: 'moderatorActions/{actionId}',
  async handle(server, { after: document }) {
    if (!document || !isPending(document)) return;
    const action = parseAction(readActionInput(document));
    if ('error' in action) return recordFailure(server, document, action.error);
    await commitAction(server, document, action);
    if (action.name === 'set gender')
      await finishGenderCorrection(server, document.id, action.target.id);
  },
};
