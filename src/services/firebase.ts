import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  getReactNativePersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { Platform } from 'react-native';
import { FIRESTORE_SETTINGS } from './firestoreSettings';
import { getSetup } from './setup';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let clients: FirebaseClients | undefined;

function createClients(): FirebaseClients {
  const { config, connectFirebase } = getSetup();
  const app = initializeApp(config.firebase);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const created = {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, FIRESTORE_SETTINGS),
    functions: getFunctions(app),
  };
  connectFirebase?.(created);
  return created;
}

export function getFirebase(): FirebaseClients {
  clients ??= createClients();
  return clients;
}
