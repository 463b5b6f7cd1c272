import { defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';

// Provider adapters are added to the ports here: see docs/providers.md.
export default createFunctions(
  { clock: { now: Date.now } },
  {
    region: defineString('AYARI_REGION', { default: 'africa-south1' }),
    scheduleRegion: defineString('AYARI_SCHEDULE_REGION', { default: 'europe-west1' }),
  },
);
