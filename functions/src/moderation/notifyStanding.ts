import { isActive } from '@ayari/domain/accounts/profiles';
import { sendNotice } from '../core/notices';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';

/** Sends one notice per suspension and one per restoration, however often it is called. */
export function notifyStanding(server: Server, uid: string): Promise<void> {
  return runTransaction(server, async (tx) => {
    const isSuspended = !isActive(await tx.get('users', uid));
    const wasSuspended = (await tx.find('suspensions', uid)) !== undefined;
    if (isSuspended === wasSuspended) return;

    if (isSuspended) tx.set('suspensions', { id: uid, created_at: tx.nowMs });
    else tx.delete('suspensions', uid);
    await sendNotice(tx, uid, {
      kind: isSuspended ? 'account_suspended' : 'account_restored',
      params: {},
      target: { type: 'profile', id: uid },
    });
  });
}
