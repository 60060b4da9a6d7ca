import { actions, findOpenClockEntry } from '@prepline/domain';

/** A Thursday. London is on UTC in January. */
export const SHIFT_TEST_TIME = new Date('2027-01-07T09:41:00Z');

/** `dayAndTime` is a day of January 2027 and a time, such as `04T08:00`. */
export const createTimestamp = (dayAndTime) => `2027-01-${dayAndTime}:00.000Z`;

/** Leaves the shift open without `end`. Returns a function that reads the server's current entry. */
export function recordShift(dealership, member, start, end = undefined) {
  dealership.performAction(actions.clockIn(dealership.siteId), { member, now: createTimestamp(start) });
  const { id } = findOpenClockEntry(dealership.getState().clockEntries.values(), member.uid);
  if (end) dealership.performAction(actions.clockOut(id), { member, now: createTimestamp(end) });
  return () => dealership.getState().clockEntries.get(id);
}

export function expireTrial(dealership) {
  const state = dealership.getState();
  dealership.workspace.commitState({
    ...state,
    workspace: { ...state.workspace, trialEndsAt: createTimestamp('07T09:00') },
  });
}
