import type { Report } from '@ayari/domain/moderation/documents';
import type { Transaction } from './transaction';

type ReportDraft = Omit<Report, 'status' | 'reporter_name' | 'target_name' | 'created_at'>;

/** Does nothing if `draft.id` exists, so an id derived from the cause opens one report for it. */
export async function openReport(tx: Transaction, draft: ReportDraft): Promise<void> {
  if (await tx.find('reports', draft.id)) return;
  const reporter = draft.reporter_id ? await tx.find('users', draft.reporter_id) : undefined;
  const target = await tx.find('users', draft.target_user);
  tx.set('reports', {
    ...draft,
    status: 'open',
    reporter_name: reporter?.display_name ?? null,
    target_name: target?.display_name ?? '',
    created_at: tx.nowMs,
  });
}

export async function resolveReport(tx: Transaction, id: string): Promise<void> {
  const report = await tx.find('reports', id);
  if (report) tx.set('reports', { ...report, status: 'resolved' });
}
