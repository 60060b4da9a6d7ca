import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAdapters } from '@/hooks/useServices';
import { findStrings } from '@/i18n/parking';

/** Announces the first arrival only, because GPS noise crosses the arrival radius repeatedly. */
export function useArrivalAnnouncement(hasArrived: boolean): void {
  const { playHaptic } = useAdapters();
  const isAnnouncedRef = useRef(false);
  useEffect(() => {
    if (!hasArrived || isAnnouncedRef.current) return;
    isAnnouncedRef.current = true;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(findStrings.arrivedTitle);
  }, [hasArrived, playHaptic]);
}
