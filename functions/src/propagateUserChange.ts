import { isDeepStrictEqual } from 'node:util';
import type { User } from '@ayari/domain/accounts/documents';
import { isActive, toPersonSummary, toProfile } from '@ayari/domain/accounts/profiles';
import { deleteWhere } from './core/collections';
import type { Feature, Trigger } from './core/feature';
import type { Server } from './core/server';
import { runTransaction } from './core/transaction';
import { FEATURES } from './features';
import { cancelWomenOnlyTrips } from './rides/womenOnly';

/** Runs every hook even if one throws, then rethrows so that the event is retried. */
async function runFeatureHooks(runHook: (feature: Feature) => Promise<void> | undefined) {
  const errors: unknown[] = [];
  for (const feature of FEATURES) {
    await runHook(feature)?.catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Moderators edit users in the console, which bypasses `saveUser`. */
function syncProfile(server: Server, uid: string): Promise<User | undefined> {
  return runTransaction(server, async (tx) => {
    const user = await tx.find('users', uid);
    if (user && !user.deleted_at) tx.set('profiles', toProfile(user));
    return user;
  });
}

/** Carries a change of name, gender, standing or existence to the features that depend on it. */
export const propagateUserChange: Trigger<User> = {
  document: 'users/{uid}',
  async handle(server, { before, after }) {
    if (!before || !after) return;
    const hasStandingChanged =
      isActive(before) !== isActive(after) || before.deleted_at !== after.deleted_at;
    const hasSummaryChanged = !isDeepStrictEqual(toPersonSummary(before), toPersonSummary(after));
    const isNoLongerFemale = before.gender === 'female' && after.gender !== 'female';
    if (!hasStandingChanged && !hasSummaryChanged && !isNoLongerFemale) return;

    // Events arrive out of order, so the hooks act on the stored user and not on `after`.
    const user = await syncProfile(server, after.id);
    if (!user) return;
    if (user.deleted_at) {
      await runFeatureHooks((feature) => feature.eraseUser?.(server, user.id));
      await deleteWhere(server.db, 'notices', 'user_id', user.id);
      return;
    }
    if (isNoLongerFemale && user.gender !== 'female') await cancelWomenOnlyTrips(server, user.id);
    if (hasStandingChanged) {
      const hook = isActive(user) ? 'restoreUser' : 'suspendUser';
      await runFeatureHooks((feature) => feature[hook]?.(server, user.id));
    }
    if (hasSummaryChanged) {
      await runFeatureHooks((feature) => feature.refreshPerson?.(server, toPersonSummary(user)));
    }
  },
};
