import type { User } from '@ayari/domain/accounts/documents';
import { DAY_MS } from '@ayari/domain/time/durations';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../localProject';
import { createLocalServer, type LocalServer } from '../localServer';
import { createMovableClock } from '../standIns/clock';
import { PUSH_LOG } from '../standIns/pushNotifier';
import { SMS_INBOX } from '../standIns/smsSender';
import { createMemoryStore, type StandInStore } from '../standIns/store';
import { seedAlerts } from './alerts';
import { seedCars } from './cars';
import { seedChats } from './chats';
import { SAMPLE_PEOPLE, type SamplePerson, type SampleUsers } from './people';
import { seedRides } from './rides';
import { seedSafety } from './safety';
import { seedWallets } from './wallets';

const ACCOUNT_AGE_MS = 180 * DAY_MS;
const SEEDERS = [seedWallets, seedCars, seedRides, seedAlerts, seedChats, seedSafety];

async function signUpPerson(server: LocalServer, person: SamplePerson): Promise<User> {
  const { phone, language } = person;
  // Codes are rate-limited by IP address, so each person calls from a different one.
  await server.call(null, 'sendSignInCode', { phone, language }, { ip: phone });
  const code = server.getSignInCode(phone);
  const { token: uid } = await server.call(null, 'verifySignInCode', { phone, code });
  await server.call(uid, 'saveProfile', { ...person, photo_url: null });
  return server.getDocument('users', uid);
}

/** Creates the sample people and their data, in an empty project. */
export async function seedSamples(store: StandInStore): Promise<void> {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }));
  console.log('Creating sample data.');
  const server = createLocalServer(db, store, createMovableClock(createMemoryStore()));
  server.clock.advanceTime(-ACCOUNT_AGE_MS);
  const users: Record<string, User> = {};
  for (const [name, person] of Object.entries(SAMPLE_PEOPLE)) {
    users[name] = await signUpPerson(server, person);
  }
  for (const seedFeature of SEEDERS) {
    server.clock.setTime(Date.now());
    await seedFeature(server, users as SampleUsers);
  }
  store.write(SMS_INBOX, []);
  store.write(PUSH_LOG, []);
}
