export const USER_REPORT_CATEGORIES = [
  'harassment',
  'unsafe_driving',
  'fraud',
  'false_identity',
  'inappropriate_content',
  'other',
] as const;

export type ReportCategory =
  | (typeof USER_REPORT_CATEGORIES)[number]
  | 'dispute'
  | 'overdue_rental'
  | 'payment_pending'
  | 'payment_mismatch'
  | 'negative_balance'
  | 'balance_mismatch';

export interface Report {
  id: string;
  category: ReportCategory;
  status: 'open' | 'resolved';
  /** `null` for a report that the server opened. */
  reporter_id: string | null;
  reporter_name: string | null;
  target_user: string;
  target_name: string;
  reason: string;
  /** The path of the document that the report concerns, such as `bookings/abc`. */
  context_path: string;
  /** A copy made by the server, so that later edits and deletions cannot change it. */
  evidence: Record<string, unknown>;
  created_at: number;
}

/** moderatorActions/{id}: the fields that a moderator typed, and the outcome that the server adds. */
export interface ModeratorAction {
  id: string;
  [typedField: string]: unknown;
  /** `running` while the cancellations that follow a gender correction are in progress. */
  status?: 'running' | 'done' | 'failed';
  result?: string;
  /** The input that `status` answers. The action runs again only after its input is edited. */
  processed_input?: string;
  processed_at?: number;
}

/** suspensions/{uid}: exists while a user has been notified of a suspension that still applies. */
export interface Suspension {
  id: string;
  created_at: number;
}

export interface ModerationCollections {
  reports: Report;
  moderatorActions: ModeratorAction;
  suspensions: Suspension;
}
