import type { DailyCounter, Holdings, Usage } from '@ayari/domain/accounts/documents';
import { Refusal, type RefusalCode } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import type { Transaction } from './transaction';

interface Quota {
  max: number;
  code: RefusalCode;
}

const HOLDING_QUOTAS: Partial<Record<keyof Holdings, Quota>> = {
  pending_requests: { max: LIMITS.pendingRequests, code: 'too_many_requests' },
  open_rides: { max: LIMITS.openRides, code: 'too_many_rides' },
  cars: { max: LIMITS.cars, code: 'too_many_cars' },
  alerts: { max: LIMITS.alerts, code: 'too_many_alerts' },
};

const DAILY_QUOTAS: Record<DailyCounter, Quota> = {
  chats: { max: LIMITS.newChatsPerDay, code: 'too_many_chats_today' },
  photos: { max: LIMITS.photosPerDay, code: 'too_many_photos_today' },
  reports: { max: LIMITS.reportsPerDay, code: 'too_many_reports_today' },
};

function enforceQuota(quota: Quota | undefined, count: number): void {
  if (quota && count > quota.max) throw new Refusal(quota.code, { max: quota.max });
}

export async function getUsage(tx: Transaction, uid: string): Promise<Usage> {
  const usage = await tx.find('usage', uid);
  return (
    usage ?? {
      id: uid,
      holdings: { pending_requests: [], open_rides: [], cars: [], alerts: [], women_only: [] },
      has_used_rides: false,
      daily_date: '',
      daily_counts: {},
    }
  );
}

/** Refuses if the new id takes the set past its limit. */
export async function addHolding(
  tx: Transaction,
  uid: string,
  kind: keyof Holdings,
  id: string,
): Promise<void> {
  const usage = await getUsage(tx, uid);
  const ids = [...new Set([...usage.holdings[kind], id])];
  enforceQuota(HOLDING_QUOTAS[kind], ids.length);
  tx.set('usage', { ...usage, holdings: { ...usage.holdings, [kind]: ids } });
}

export async function removeHolding(
  tx: Transaction,
  uid: string,
  kind: keyof Holdings,
  id: string,
): Promise<void> {
  const usage = await getUsage(tx, uid);
  if (!usage.holdings[kind].includes(id)) return;
  const ids = usage.holdings[kind].filter((heldId) => heldId !== id);
  tx.set('usage', { ...usage, holdings: { ...usage.holdings, [kind]: ids } });
}

/** Counts one use, and refuses past the limit for the UTC day. */
export async function consumeDailyQuota(
  tx: Transaction,
  uid: string,
  counter: DailyCounter,
): Promise<void> {
  const usage = await getUsage(tx, uid);
  const today = new Date(tx.nowMs).toISOString().slice(0, 10);
  const counts = usage.daily_date === today ? usage.daily_counts : {};
  const count = (counts[counter] ?? 0) + 1;
  enforceQuota(DAILY_QUOTAS[counter], count);
  tx.set('usage', { ...usage, daily_date: today, daily_counts: { ...counts, [counter]: count } });
}
