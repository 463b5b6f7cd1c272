import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { getFirebase } from './firebase';

export function watchAuthUid(onChange: (uid: string | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, (user) => onChange(user?.uid ?? null));
}

/** The name on the user's Google account, for prefilling a new profile. */
export function getAuthDisplayName(): string | null {
  return getFirebase().auth.currentUser?.displayName ?? null;
}

export async function signInWithToken(customToken: string): Promise<void> {
  await signInWithCustomToken(getFirebase().auth, customToken);
}

export async function signInWithGoogle(idToken: string): Promise<void> {
  await signInWithCredential(getFirebase().auth, GoogleAuthProvider.credential(idToken));
}

/** Needs no network. */
export function signOutUser(): Promise<void> {
  return signOut(getFirebase().auth);
}
