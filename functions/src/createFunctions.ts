import { CALLABLE_NAMES, type CallableName } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import { SECOND_MS } from '@ayari/domain/time/durations';
import { decodeTimestamps } from '@ayari/domain/timestamps';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type Request } from 'firebase-functions/https';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Endpoint, Trigger } from './core/feature';
import { logError, logEvent } from './core/log';
import type { Server } from './core/server';
import { dispatchCall } from './dispatchCall';
import { FEATURES } from './features';
import type { Ports } from './ports';
import { runSweeps, SWEEP_TIMEOUT_MS } from './sweep';
import { TRIGGERS } from './triggers';

type Region = string | Expression<string>;

export interface Regions {
  region: Region;
  /** Cloud Scheduler serves fewer regions than Cloud Functions. */
  scheduleRegion: Region;
}

/** Google's front end appends the address that it saw; earlier entries come from the client. */
function getClientIp(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}

function createCallable(server: Server, region: Region, name: CallableName) {
  // Decoding a 25-megapixel image needs more than the default 256 MiB shared by 80 calls.
  const resources = name === 'uploadPhoto' ? ({ memory: '1GiB', concurrency: 4 } as const) : {};
  return onCall({ region, ...resources }, async (request) => {
    const caller = { uid: request.auth?.uid ?? null, ip: getClientIp(request.rawRequest) };
    try {
      return await dispatchCall(server, name, caller, request.data);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        logError('call_failed', error, { callable: name, uid: caller.uid });
        throw new HttpsError('internal', `${name} failed with an unknown outcome`);
      }
      const { code, params } = error;
      logEvent('call_refused', { callable: name, uid: caller.uid, code });
      throw new HttpsError('failed-precondition', error.message, { code, params });
    }
  });
}

function createEndpoint(server: Server, region: Region, name: string, endpoint: Endpoint) {
  return onRequest({ region }, async (request, response) => {
    try {
      await endpoint(server, request, response);
    } catch (error) {
      logError('endpoint_failed', error, { endpoint: name });
      response.sendStatus(500);
    }
  });
}

function decodeSnapshot(snapshot: DocumentSnapshot | undefined) {
  const fields = snapshot?.data();
  return snapshot && fields && { ...decodeTimestamps(fields), id: snapshot.id };
}

function createTrigger(server: Server, region: Region, trigger: Trigger) {
  // The platform's maximum timeout: a suspension or an erasure visits all of a user's documents.
  const options = { region, document: trigger.document, retry: true, timeoutSeconds: 540 };
  return onDocumentWritten(options, (event) =>
    trigger.handle(server, {
      params: event.params,
      before: decodeSnapshot(event.data?.before),
      after: decodeSnapshot(event.data?.after),
    }),
  );
}

function createSweepSchedule(server: Server, region: Region) {
  const timeoutSeconds = SWEEP_TIMEOUT_MS / SECOND_MS;
  return onSchedule({ region, schedule: 'every 1 minutes', timeoutSeconds }, async () => {
    logEvent('sweep_finished', { ...(await runSweeps(server)) });
  });
}

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(ports: Ports, { region, scheduleRegion }: Regions) {
  const app = initializeApp();
  const server: Server = { db: getFirestore(app), auth: getAuth(app), ports };
  const functions: Record<string, unknown> = { sweep: createSweepSchedule(server, scheduleRegion) };
  for (const name of CALLABLE_NAMES) {
    functions[name] = createCallable(server, region, name);
  }
  for (const [name, trigger] of Object.entries(TRIGGERS)) {
    functions[name] = createTrigger(server, region, trigger);
  }
  for (const feature of FEATURES) {
    for (const [name, endpoint] of Object.entries(feature.endpoints ?? {})) {
      functions[name] = createEndpoint(server, region, name, endpoint);
    }
  }
  return functions;
}
