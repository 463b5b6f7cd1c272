import {
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type FirestoreSettings,
} from 'firebase/firestore';

/** The default cache keeps a document after its listener stops, and serves it to the next account. */
export const FIRESTORE_SETTINGS: FirestoreSettings = {
  localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
};
