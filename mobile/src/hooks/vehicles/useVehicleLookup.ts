import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMemberServices } from '@/hooks/useServices';
import { getErrorCode } from '@/services/api/ApiError';
import { lookUpVehicle } from '@/services/api/lookup';

type LookupFailure = 'not_found' | 'not_configured' | 'unavailable';
export type LookupStatus = 'idle' | 'loading' | 'found' | LookupFailure;

const LOOKUP_DEBOUNCE_MS = 800;
const CURRENT_PLATE_FORMAT = /^[A-Z]{2}\d{2}[A-Z]{3}$/;
const FAILURES_BY_ERROR_CODE: Record<string, LookupFailure> = {
  vehicle_not_found: 'not_found',
  lookup_not_configured: 'not_configured',
};

export function getLookupFailure(error: unknown): LookupFailure {
  return FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'unavailable';
}

/** Whether the server should finish the look-up in the background. */
export function isLookupPending(status: LookupStatus): boolean {
  return status === 'loading' || status === 'unavailable';
}

/** Looks a complete current-format plate up at once, and any other after a pause in typing. */
export function useVehicleLookup(registration: string | undefined) {
  const { api } = useMemberServices();
  const hasSettled = useDebouncedValue(registration, LOOKUP_DEBOUNCE_MS) === registration;
  const isReady = registration !== undefined && (hasSettled || CURRENT_PLATE_FORMAT.test(registration));
  const { data, error } = useQuery({
    queryKey: ['lookup', registration],
    queryFn: isReady ? () => lookUpVehicle(api, registration) : skipToken,
    staleTime: Infinity,
  });

  function getStatus(): LookupStatus {
    if (registration === undefined) return 'idle';
    if (data) return 'found';
    return error ? getLookupFailure(error) : 'loading';
  }
  return { status: getStatus(), lookup: data };
}
