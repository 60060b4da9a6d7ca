export const REJECTION_STATUSES = {
  forbidden: 403,
  read_only: 403,
  not_found: 404,
  invalid_operation: 422,
  reason_required: 422,
  duplicate_registration: 409,
  duplicate_setting: 409,
  vehicle_archived: 409,
  superseded: 409,
  invalid_transition: 409,
  approval_required: 409,
  job_cancelled: 409,
  process_not_active: 409,
  process_in_use: 409,
  last_process: 409,
  last_admin: 409,
  not_clocked_in: 409,
  already_clocked_in: 409,
  already_on_hold: 409,
} as const;

export type RejectionCode = keyof typeof REJECTION_STATUSES;

export interface Rejection {
  code: RejectionCode;
  message: string;
  /** The record that a duplicate conflicts with. */
  existingId?: string;
}

/** Thrown by handlers; `applyOperation` returns it as a `Rejection`. */
export class RejectionError extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
    readonly existingId?: string,
  ) {
    super(message);
  }
}
