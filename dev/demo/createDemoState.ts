import { randomUUID } from 'node:crypto';
import {
  actions,
  addCalendarDays,
  addMs,
  getCalendarDate,
  getZonedTimestamp,
  type WorkspaceState,
} from '@prepline/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { DEMO_ACCOUNTS } from './accounts';
import { addCurrentEvents } from './addCurrentEvents';
import { createSimulator } from './createSimulator';
import { simulateShift } from './simulateShift';

// Reports show eight weeks. Only quick cars can finish in the first ten days, so those fall outside that range.
const HISTORY_DAYS = 66;
const CURRENT_QUEUE_HOURS = 7;
// Queues shrink fastest in the latest weeks, so that the improvement exceeds the weekly noise in the Speed report.
const QUEUE_HOURS_PER_ROOT_DAY = 4;
const SUNDAY = 0;

/** Two months of work through the real rules, ending part-way through a shift whatever the time of day. */
export function createDemoState(initialState: WorkspaceState, now: string): WorkspaceState {
  const simulator = createSimulator(initialState);
  const { timeZone } = initialState.workspace;
  const today = getCalendarDate(now, timeZone);

  simulator.performActions(
    simulator.getUid(DEMO_ACCOUNTS.admin.email),
    now,
    actions.updateSetting('sites', initialState.settings.sites[0]!.id, { lat: 53.7797, lng: -1.5725 }),
    actions.createSetting('sites', randomUUID(), { name: 'York', lat: 53.9862, lng: -1.0935 }),
    actions.updateSetting('processes', simulator.getProcessId('Valet'), { waitsForEarlierProcesses: true }),
    actions.updateWorkspace({ isSetupDismissed: true }),
  );

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const date = addCalendarDays(today, -daysAgo);
    if (new Date(date).getUTCDay() === SUNDAY) continue;
    simulateShift(simulator, {
      start: getZonedTimestamp(date, '08:05', timeZone),
      end: getZonedTimestamp(date, '16:30', timeZone),
      queueHours: CURRENT_QUEUE_HOURS + Math.sqrt(daysAgo) * QUEUE_HOURS_PER_ROOT_DAY,
    });
  }
  simulateShift(simulator, {
    start: addMs(now, -150 * millisecondsInMinute),
    end: addMs(now, -5 * millisecondsInMinute),
    queueHours: CURRENT_QUEUE_HOURS,
    isOngoing: true,
  });
  addCurrentEvents(simulator, addMs(now, -4 * millisecondsInMinute));
  return simulator.getState();
}
