import type { MemberScope, Settings, Vehicle } from '@prepline/domain';

export type InboxItemKind =
  | 'approval_needed'
  | 'request_approved'
  | 'request_rejected'
  | 'work_arrived'
  | 'work_sent_back'
  | 'test_failed'
  | 'mention'
  | 'damage_ready'
  | 'overdue'
  | 'sold_ready'
  | 'chase_due'
  | 'clock_flagged';

interface InboxFacts {
  /** The same on every derivation. A recurrence, such as a second request for one job, has a new id. */
  id: string;
  kind: InboxItemKind;
  occurredAt: string;
  registration?: string;
}

interface InboxContent {
  title: string;
  detail: string;
  /** The route that the item opens. */
  path: string;
}

/** What a rule finds. The badge only counts events, so their content is formatted on demand. */
export interface InboxEvent extends InboxFacts {
  /** The ids under which earlier releases stored this event's read state, as one item for each job. */
  legacyIds?: readonly string[];
  describe(settings: Settings): InboxContent;
}

export interface InboxItem extends InboxFacts, InboxContent {}

export type InboxReader = Omit<MemberScope, 'processIds'>;

export interface InboxContext {
  member: InboxReader;
  timeZone: string;
  today: string;
  /** Decisions and mentions before this timestamp have expired. */
  recentSince: string;
  /** Memoised, because time zone conversion is slow and many vehicles share a date. */
  getDayStart(date: string): string;
  /** Memoised like `getDayStart`. */
  getDayEnd(date: string): string;
  /** Memoised like `getDayStart`. */
  formatDueDate(date: string): string;
}

export type InboxRule = (vehicle: Vehicle, context: InboxContext) => InboxEvent[];
