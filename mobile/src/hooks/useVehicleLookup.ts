import { skipToken, useQuery } from '@tanstack/react-query';
import { getErrorCode } from '@/services/api/ApiError';
import { lookUpVehicle } from '@/services/api/lookup';
import { useDebouncedValue } from './useDebouncedValue';
import { useMemberServices } from './useServices';

export type LookupStatus = 'idle' | 'loading' | 'found' | 'not_found' | 'not_configured' | 'unavailable';

const TYPING_PAUSE_MS = 800;
const CURRENT_PLATE_FORMAT = /^[A-Z]{2}\d{2}[A-Z]{3}$/;
const ERROR_STATUSES: Record<string, LookupStatus> = {
  vehicle_not_found: 'not_found',
  lookup_not_configured: 'not_configured',
};

/** Looks a complete current-format plate up at once, and any other after a pause in typing. */
export function useVehicleLookup(registration: string | undefined) {
  const { api } = useMemberServices();
  const hasSettled = useDebouncedValue(registration, TYPING_PAUSE_MS) === registration;
  const isReady = registration !== undefined && (hasSettled || CURRENT_PLATE_FORMAT.test(registration));
  const { data, error } = useQuery({
    queryKey: ['lookup', registration],
    queryFn: isReady ? () => lookUpVehicle(api, registration) : skipToken,
    staleTime: Infinity,
  });

  function getStatus(): LookupStatus {
    if (registration === undefined) return 'idle';
    if (data) return 'found';
    return error ? (ERROR_STATUSES[getErrorCode(error)] ?? 'unavailable') : 'loading';
  }
  return { status: getStatus(), lookup: data };
}
