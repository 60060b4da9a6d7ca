import { randomUUID } from 'node:crypto';
import {
  actions,
  suggestRepairType,
  type Action,
  type DamageArea,
  type DamageType,
  type Severity,
} from '@prepline/domain';
import { findSampleVehicle } from '../stand-ins/sampleVehicleRecords';
import { DEMO_ACCOUNTS } from './accounts';
import type { Simulator } from './createSimulator';

const PLATE_PREFIXES = ['YK', 'YD', 'LM', 'WR', 'PE', 'SN', 'BD', 'MF', 'NG'];
const PLATE_AGES = ['18', '68', '19', '69', '20', '70', '21', '71', '22', '72', '23'];
const PLATE_LETTERS = 'ABCDEFGHJKLMNPRSTUVWXY';

const SAMPLE_DAMAGE: [DamageArea, DamageType, Severity][] = [
  ['rear_bumper', 'scratch', 'major'],
  ['nearside_front_door', 'dent', 'minor'],
  ['bonnet', 'chip', 'moderate'],
  ['offside_front_wing', 'scuff', 'minor'],
  ['nearside_front_wheel', 'kerb_damage', 'moderate'],
  ['tailgate', 'dent', 'major'],
  ['front_bumper', 'paint_damage', 'moderate'],
  ['windscreen', 'chip', 'minor'],
  ['offside_front_seat', 'tear', 'minor'],
];

const WORKSHOP_JOBS = [
  { title: 'Front discs and pads', estimatePence: 28_600, labourMinutes: 75 },
  { title: 'Two front tyres', estimatePence: 23_600, labourMinutes: 45 },
  { title: 'Air conditioning regas', estimatePence: 8900, labourMinutes: 45 },
];

export function createParkingAction({ getState, getVehicle, getRandomInteger }: Simulator, vehicleId: string): Action {
  const site = getState().settings.sites.find(({ id }) => id === getVehicle(vehicleId).siteId)!;
  const rowIndex = getRandomInteger(0, 5);
  const bayNumber = getRandomInteger(1, 24);
  return actions.recordParking(vehicleId, {
    lat: site.lat! + (2.5 - rowIndex) * 0.00014,
    lng: site.lng! + (bayNumber - 12) * 0.00005,
    accuracyM: getRandomInteger(3, 8),
    bayNote: `Row ${'ABCDEF'[rowIndex]}, ${bayNumber}`,
  });
}

function createUniqueRegistration(simulator: Simulator): string {
  const { pickRandom, getState } = simulator;
  const registration =
    pickRandom(PLATE_PREFIXES) +
    pickRandom(PLATE_AGES) +
    Array.from({ length: 3 }, () => pickRandom(PLATE_LETTERS)).join('');
  const isDuplicate = [...getState().vehicles.values()].some((vehicle) => vehicle.registration === registration);
  return isDuplicate ? createUniqueRegistration(simulator) : registration;
}

export function checkInRandomVehicle(simulator: Simulator, now: string): string {
  const { pickRandom, getRandomInteger, getState, getUid, performActions } = simulator;
  const vehicleId = randomUUID();
  const registration = createUniqueRegistration(simulator);
  const lookup = findSampleVehicle(registration);
  const uid = getUid(DEMO_ACCOUNTS.manager.email);
  const { settings, vehicles } = getState();

  performActions(
    uid,
    now,
    actions.checkInVehicle(vehicleId, {
      ...lookup,
      registration,
      siteId: pickRandom([settings.sites[0]!, ...settings.sites]).id,
      stockNo: `U${10_200 + vehicles.size}`,
      keyTag: String(100 + (vehicles.size % 90)),
      mileage: (lookup?.lastTestMileage ?? 0) + getRandomInteger(400, 7000),
    }),
  );
  performActions(uid, now, createParkingAction(simulator, vehicleId));
  return vehicleId;
}

/** The manager's walk round: a prep plan, any damage, and sometimes extra workshop work. */
export function appraiseVehicle(simulator: Simulator, vehicleId: string, now: string): void {
  const { pickRandom, getRandom, getRandomInteger, getProcessId, getVehicle, performActions } = simulator;
  const uid = simulator.getUid(DEMO_ACCOUNTS.manager.email);
  const processNames = getRandom() < 0.7 ? ['Workshop', 'MOT', 'Valet'] : ['Workshop', 'Valet'];
  performActions(uid, now, actions.assignProcesses(vehicleId, processNames.map(getProcessId), 'pending'));

  for (const [area, damageType, severity] of new Set(
    Array.from({ length: getRandomInteger(0, 3) }, () => pickRandom(SAMPLE_DAMAGE)),
  )) {
    const repairType = suggestRepairType(area, damageType, severity);
    performActions(
      uid,
      now,
      actions.reportDamage(vehicleId, randomUUID(), {
        source: 'manual',
        area,
        damageType,
        severity,
        repairType,
        isConfirmed: true,
      }),
    );
  }
  if (getRandom() < 0.3)
    performActions(
      uid,
      now,
      actions.addJob(vehicleId, randomUUID(), { ...pickRandom(WORKSHOP_JOBS), processId: getProcessId('Workshop') }),
    );
  if (getRandom() < 0.6)
    performActions(uid, now, actions.updateVehicle(vehicleId, { budgetPence: pickRandom([50_000, 65_000, 80_000]) }));
  performActions(
    uid,
    now,
    ...getVehicle(vehicleId)
      .jobs.filter((job) => job.state === 'planned')
      .map(actions.requestJob),
  );
}
