import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Server } from '../core/server';

/** Ends the sessions of `uid`. Idempotent. */
export async function deleteAuthUser(server: Server, uid: string): Promise<void> {
  try {
    await server.auth.deleteUser(uid);
  } catch (error) {
    const isAbsent = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAbsent) throw error;
  }
}
