import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { runSweeps } from '../../functions/src/sweep';
import { FUNCTIONS_REGION as region } from '../localProject';
import { createMovableClock } from '../standIns/clock';
import { createStandIns } from '../standIns/createStandIns';
import { createFileStore } from '../standIns/fileStore';
import { createCheckoutEndpoint } from '../standIns/paymentGatewayCheckout';
import { deliverCallbacks } from '../standIns/providerWebhooks';

const projectId = process.env.GCLOUD_PROJECT;
if (!projectId?.startsWith('demo-')) {
  throw new Error(`The dev entry loads only in a demo- project, but GCLOUD_PROJECT=${projectId}.`);
}
const standInDirectory = process.env.AYARI_STAND_IN_DIRECTORY;
const functionsUrl = process.env.AYARI_FUNCTIONS_URL;
if (!standInDirectory || !functionsUrl) {
  throw new Error('AYARI_STAND_IN_DIRECTORY or AYARI_FUNCTIONS_URL is not set. Use "npm run dev".');
}

const store = createFileStore(standInDirectory);
const ports = createStandIns(store, createMovableClock(store), `${functionsUrl}/checkout`);
const functions = createFunctions(ports, { region, scheduleRegion: region });
const server = { db: getFirestore(), auth: getAuth(), ports };
const serveCheckout = createCheckoutEndpoint(store);

export default {
  ...functions,
  checkout: onRequest({ region }, (request, response) => serveCheckout(server, request, response)),
  runSweepsNow: onRequest({ region }, async (_request, response) => {
    await deliverCallbacks(server, store);
    response.json(await runSweeps(server));
  }),
};
