import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { actions } from '@prepline/domain';
import type { Dealership } from '../../server/tests/support/createDealership';
import { buildForm, buildPhoto } from '../../server/tests/support/media';
import { openVehicle, pressButton } from './steps';

const VEHICLE_DETAILS = {
  make: 'Ford',
  model: 'Focus',
  year: 2019,
  colour: 'Blue',
  fuelType: 'Petrol',
  mileage: 41_260,
  vin: 'WF0XXXGCDX1234567',
  stockNo: 'U1042',
  testExpiry: '2027-11-14',
};
const DAMAGE_ITEMS = [
  { area: 'rear_bumper', damageType: 'scratch', severity: 'minor', repairType: 'scratch' },
  { area: 'nearside_front_door', damageType: 'dent', severity: 'major', repairType: 'repaint' },
] as const;

/** A valeted car with two photographed damage items, one of them repaired. */
export async function createPreparedVehicle({ admin, siteId, checkIn, addMember }: Dealership) {
  const {
    id: vehicleId,
    jobs: [valetJob],
  } = await checkIn({ ...VEHICLE_DETAILS, processes: ['Valet'] });
  for (const damage of DAMAGE_ITEMS) {
    const mediaId = randomUUID();
    await admin.performAction(
      actions.reportDamage(vehicleId, randomUUID(), {
        ...damage,
        source: 'photo',
        mediaIds: [mediaId],
        isConfirmed: true,
      }),
    );
    await admin.request(
      'POST',
      '/media',
      buildForm({ id: mediaId, vehicleId, kind: 'photo', file: await buildPhoto() }),
    );
  }

  const valeter = await addMember('process_user', { processes: ['Valet'] });
  for (const action of [actions.clockIn(siteId), actions.startJob(valetJob), actions.completeJob(valetJob)])
    await valeter.performAction(action);
  const repairJob = (await admin.getVehicle(vehicleId)).jobs.find((job) => job.title === 'Rear bumper scratch');
  for (const createAction of [actions.requestJob, actions.approveJob, actions.completeJob])
    await admin.performAction(createAction(repairJob));
  return vehicleId;
}

export async function openRecordSheet(page: Page) {
  await openVehicle(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Preparation record');
}

/** The preview opens the record's HTML in a new tab. */
export async function shareRecord(page: Page) {
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Share PDF');
  return popup;
}
