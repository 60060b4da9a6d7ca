import type { Member, Settings } from '@prepline/domain';

export type InboxItemKind =
  | 'approval_needed'
  | 'request_approved'
  | 'request_rejected'
  | 'work_arrived'
  | 'mention'
  | 'damage_ready'
  | 'overdue'
  | 'chase_due'
  | 'clock_flagged';

export interface InboxItem {
  /** The same on every derivation. A recurrence, such as a second request for one job, has a new id. */
  id: string;
  kind: InboxItemKind;
  occurredAt: string;
  title: string;
  detail: string;
  /** The route that the item opens. */
  path: string;
  registration?: string;
}

export interface InboxContext {
  member: Member;
  settings: Settings;
  timeZone: string;
  today: string;
  /** Decisions and mentions before this timestamp have expired. */
  recentSince: string;
  /** Memoised, because time zone conversion is slow and many vehicles share a date. */
  getDayStart(date: string): string;
  /** Memoised like `getDayStart`. */
  formatDueDate(date: string): string;
}
