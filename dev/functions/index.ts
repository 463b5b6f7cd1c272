import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { runSweeps } from '../../functions/src/sweep';
import { FUNCTIONS_REGION } from '../localProject';
import { createMovableClock } from '../standIns/clock';
import { createStandIns } from '../standIns/createStandIns';
import { createFileStore } from '../standIns/fileStore';

const projectId = process.env.GCLOUD_PROJECT;
const standInDirectory = process.env.AYARI_STAND_IN_DIRECTORY;
if (!projectId?.startsWith('demo-')) {
  throw new Error(`The dev entry loads only in a demo- project, but GCLOUD_PROJECT=${projectId}.`);
}
if (!standInDirectory) {
  throw new Error('AYARI_STAND_IN_DIRECTORY is not set. Start the emulators with "npm run dev".');
}

const store = createFileStore(standInDirectory);
const ports = createStandIns(store, createMovableClock(store));

export default {
  ...createFunctions(ports, { region: FUNCTIONS_REGION, scheduleRegion: FUNCTIONS_REGION }),
  runSweepsNow: onRequest({ region: FUNCTIONS_REGION }, async (_request, response) => {
    response.json(await runSweeps({ db: getFirestore(), ports }));
  }),
};
