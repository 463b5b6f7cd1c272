import { randomUUID } from 'node:crypto';

import { Firestore } from 'firebase-admin/firestore';

import { createLocalServer } from '../../dev/localServer';
import { createMovableClock } from '../../dev/standIns/clock';
import { createMemoryStore } from '../../dev/standIns/store';
import { createDocumentCounter } from './documentCounter';
import { createIndexCheck } from './indexCheck';
import { addTestHelpers, clearFirestore } from './serverHelpers';

/** A new emulator project, with the real handlers and in-memory stand-ins. */
export function createTestProject(getBaseTimeMs: () => number) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const { settings, countDocuments } = createDocumentCounter();
  const indexCheck = createIndexCheck(projectId);
  /** The path of every document that the server has written or deleted, in order. */
  const writtenPaths: string[] = [];

  function observeCall(call) {
    for (const write of call.argument?.writes ?? []) {
      writtenPaths.push((write.delete ?? write.update.name).split('/documents/')[1]);
    }
    return settings['grpc.callInvocationTransformer'](indexCheck.observeCall(call));
  }

  const db = new Firestore({ projectId, 'grpc.callInvocationTransformer': observeCall });
  const store = createMemoryStore();
  const localServer = createLocalServer(db, store, createMovableClock(store, getBaseTimeMs));

  /** Erases the project. Throws if production would have refused a query for lack of an index. */
  async function closeProject(): Promise<void> {
    await db.terminate();
    await clearFirestore(projectId);
    await indexCheck.assertQueriesIndexed();
  }

  return {
    server: { ...addTestHelpers(localServer), projectId, countDocuments },
    indexCheck,
    writtenPaths,
    closeProject,
  };
}
