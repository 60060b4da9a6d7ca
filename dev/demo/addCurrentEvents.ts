import { randomUUID } from 'node:crypto';
import { actions, addCalendarDays, addMs, findOpenHold, getCalendarDate, getZonedTimestamp } from '@prepline/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { DEMO_ACCOUNTS } from './accounts';
import { checkInRandomVehicle } from './arrivals';
import type { Simulator } from './createSimulator';

/** Adds one of each situation that random history does not guarantee. */
export function addCurrentEvents(simulator: Simulator, now: string): void {
  const { getState, getUid, listActiveVehicles, performActions } = simulator;
  const { workspace, settings } = getState();
  const today = getCalendarDate(now, workspace.timeZone);
  const adminUid = getUid(DEMO_ACCOUNTS.admin.email);
  const managerUid = getUid(DEMO_ACCOUNTS.manager.email);
  const valeterUid = getUid(DEMO_ACCOUNTS.valeter.email);
  const vehiclesInPrep = listActiveVehicles().filter(
    (vehicle) => vehicle.status === 'in_prep' && !findOpenHold(vehicle),
  );
  const readyVehicles = listActiveVehicles().filter((vehicle) => vehicle.status === 'ready');
  const getVehicleId = (index: number) => vehiclesInPrep[index]!.id;

  performActions(
    managerUid,
    now,
    actions.updateVehicle(getVehicleId(3), { isSold: true, dueDate: today }),
    actions.addComment(getVehicleId(3), {
      text: '@Vicky Shaw the customer collects at 4. Mats are in the boot.',
      mentionedUids: [valeterUid],
    }),
    actions.updateVehicle(getVehicleId(8), { isSold: true, dueDate: addCalendarDays(today, 3) }),
    actions.startHold(getVehicleId(5), { reason: 'parts', note: 'Wing mirror on back order', chaseDate: today }),
    actions.startHold(getVehicleId(9), {
      reason: 'supplier',
      note: 'Wheels away for diamond cutting',
      chaseDate: addCalendarDays(today, 2),
    }),
    actions.updateVehicle(readyVehicles[0]!.id, { recallStatus: 'outstanding' }),
    actions.updateVehicle(getVehicleId(6), { recallStatus: 'unavailable' }),
    actions.sendJobBack(
      readyVehicles[1]!.jobs.find((job) => job.title === 'Full valet')!,
      'Smears on the inside of the windscreen',
    ),
  );
  performActions(
    getUid(DEMO_ACCOUNTS.technician.email),
    now,
    actions.takeKeys(getVehicleId(3)),
    actions.addComment(getVehicleId(7), {
      text: '@Marcus Reid only one key came with this car. Order a spare?',
      mentionedUids: [managerUid],
    }),
    actions.reportDamage(getVehicleId(7), randomUUID(), {
      source: 'manual',
      transcript: 'Deep scratch rear bumper, small dent nearside front door',
    }),
  );
  checkInRandomVehicle(simulator, now);
  checkInRandomVehicle(simulator, now);

  const inAt = getZonedTimestamp(addCalendarDays(today, -2), '08:05', workspace.timeZone);
  performActions(adminUid, inAt, actions.clockIn(settings.sites[0]!.id));
  const forgottenEntry = [...getState().clockEntries.values()].find((entry) => entry.uid === adminUid)!;
  performActions(adminUid, now, actions.clockOut(forgottenEntry.id, addMs(inAt, 9 * millisecondsInHour)));
}
