import { isAxiosError } from 'axios';
import type { ApiSchemas } from '@/types/api';

/** `status` is 0 and `code` is `offline` when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiSchemas['ErrorBody']> | undefined>(error)) return error;
  if (!error.response) return new ApiError(0, 'offline', error.message);
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'internal_error', data?.message ?? error.message);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'internal_error';
}
