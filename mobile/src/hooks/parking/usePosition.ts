import { useCallback, useState } from 'react';
import type { LocationAccess } from '@/device/location/types';
import { isFixCached, type PositionFix } from '@/lib/parking/positionFix';
import { useActiveEffect } from '@/hooks/useActiveEffect';
import { useAdapters } from '@/hooks/useServices';

const FIRST_FIX_TIMEOUT_MS = 15_000;
const FIX_EXPIRY_MS = 60_000;
const SERVICES_POLL_INTERVAL_MS = 2000;

export type LocationProblem = Exclude<LocationAccess, 'granted'> | 'timed_out';

export interface Position {
  fix: PositionFix | null;
  /** Null while there is a fix or the search for one continues. */
  problem: LocationProblem | null;
  /** Prompts, opens the settings or retries, according to `problem`. */
  resolveProblem(): Promise<void>;
}

/** The phone's live position. `selectFix` chooses between the held fix and a new one, and must be a stable function. */
export function usePosition(selectFix: (current: PositionFix, next: PositionFix) => PositionFix): Position {
  const { location, getDeviceTimeMs, openSystemSettings } = useAdapters();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const watchAccess = useCallback(() => {
    const checkAccess = () => void location.getAccess().then(setAccess);
    checkAccess();
    if (access !== 'services_off') return;
    // Android's quick settings switch location on without moving the app to the background.
    const timer = setInterval(checkAccess, SERVICES_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [access, location]);

  const watchPosition = useCallback(() => {
    if (access !== 'granted') return;
    const startMs = getDeviceTimeMs();
    function expireFix(): void {
      setFix(null);
      setHasTimedOut(true);
    }
    let timer = setTimeout(expireFix, FIRST_FIX_TIMEOUT_MS);
    const stopWatch = location.watchPosition((next) => {
      if (isFixCached(next, startMs)) return;
      clearTimeout(timer);
      timer = setTimeout(expireFix, FIX_EXPIRY_MS);
      setHasTimedOut(false);
      setFix((current) => (current ? selectFix(current, next) : next));
    }, expireFix);
    return () => {
      stopWatch();
      clearTimeout(timer);
      setFix(null);
      setHasTimedOut(false);
    };
  }, [access, location, getDeviceTimeMs, selectFix]);

  useActiveEffect(watchAccess);
  useActiveEffect(watchPosition);

  async function resolveProblem(): Promise<void> {
    if (access === 'undetermined') setAccess(await location.requestAccess());
    else if (access === 'services_off') await location.openServicesSettings();
    // Clearing the access repeats its check and then restarts the watch.
    else if (access === 'granted') setAccess(null);
    else await openSystemSettings();
  }

  if (access !== 'granted') return { fix: null, problem: access, resolveProblem };
  return { fix, problem: hasTimedOut ? 'timed_out' : null, resolveProblem };
}
