import { useCallback, useState } from 'react';
import { useActiveEffect } from '@/hooks/useActiveEffect';
import { useAdapters } from '@/hooks/useServices';

/** The compass heading, or null without one. It changes many times a second, so use it in a leaf component. */
export function useHeading(): number | null {
  const { location } = useAdapters();
  const [heading, setHeading] = useState<number | null>(null);
  useActiveEffect(useCallback(() => location.watchHeading(setHeading), [location]));
  return heading;
}
