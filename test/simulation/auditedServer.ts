import type { Currency } from '@ayari/domain/money/currencies';

import { getOrdersKey } from '../../dev/standIns/providerOrders';
import { createTestProject } from '../support/testProject';
import { START_MS } from '../support/startTime';
import { listViolations } from './auditor/listViolations';
import { installStatusOutage, PROVIDER_NAMES } from './providerFaults';
import { createReplica, type DocumentEvent } from './replica';

/** A test server on a project of its own, whose every write is visible to the auditor. */
export function createAuditedServer() {
  const { server, writtenPaths, closeProject } = createTestProject(() => START_MS);
  const { store, clock } = server;
  const replica = createReplica(server.db, writtenPaths);
  const eventQueue: DocumentEvent[] = [];
  installStatusOutage(server.ports, store);

  /** Throws if an invariant is violated. Queues and returns the changes since the last audit. */
  async function runAudit({ isSwept = false, isFinal = false } = {}): Promise<DocumentEvent[]> {
    const changes = await replica.pullChanges();
    for (const change of changes) eventQueue.push(change);
    const userEvents = eventQueue.filter((event) => event.collection === 'users');
    const violations = listViolations({
      state: replica.getState(),
      changes,
      orders: PROVIDER_NAMES.flatMap((name) => store.read(getOrdersKey(name))),
      unpropagatedUserIds: new Set(
        userEvents.flatMap(({ before, after }) =>
          before && (before.status !== after?.status || before.gender !== after.gender)
            ? before.id
            : [],
        ),
      ),
      nowMs: clock.now(),
      isSwept,
      isFinal,
    });
    if (violations.length > 0) throw new Error(violations.join('\n'));
    return changes;
  }

  return {
    ...server,
    eventQueue,
    getState: replica.getState,
    runAudit,
    writtenPaths,
    closeProject,

    /** Goes through the gateway, because the auditor rejects money that no provider sent. */
    async fundWallet(uid: string, amount: number, currency: Currency): Promise<void> {
      await server.call(uid, 'topUp', { amount, currency });
    },
  };
}

export type AuditedServer = ReturnType<typeof createAuditedServer>;
