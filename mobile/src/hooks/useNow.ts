import { getCalendarDate, isWorkspaceReadOnly } from '@prepline/domain';
import { createContext, use, useEffect, useMemo, useReducer } from 'react';
import { useAdapters, useMemberServices } from './useServices';
import { useWorkspace } from './useWorkspaceState';

/** The server-corrected time. Re-renders the caller every `intervalMs`, so use it in small leaf components. */
export function useNow(intervalMs: number | null = 30_000): string {
  const { clock } = useMemberServices();
  const { lifecycle } = useAdapters();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (intervalMs === null) return;
    const timer = setInterval(requestRender, intervalMs);
    const unsubscribe = lifecycle.subscribeToForeground(() => requestRender());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);

  return clock.getNow();
}

/** Facts that depend on the time but rarely change, computed once for the whole app. */
export const CalendarContext = createContext({ today: '', isReadOnly: false });

export function useCalendarValue() {
  const workspace = useWorkspace();
  const now = useNow();
  const today = getCalendarDate(now, workspace.timeZone);
  const isReadOnly = isWorkspaceReadOnly(workspace, now);
  return useMemo(() => ({ today, isReadOnly }), [today, isReadOnly]);
}

/** The calendar date in the workspace's time zone. */
export function useToday(): string {
  return use(CalendarContext).today;
}

export function useIsReadOnly(): boolean {
  return use(CalendarContext).isReadOnly;
}
