import { randomUUID } from 'node:crypto';
import { buildOperation } from '../../support/apiClient';

export function buildCheckIn({ siteId }, registration) {
  return buildOperation('set', `vehicles/${randomUUID()}`, { registration, siteId });
}

export async function listVehicleValues(client, fieldName = 'registration') {
  return [...(await client.getState()).vehicles.values()].map((vehicle) => vehicle[fieldName]).sort();
}

/** Returns the invited email. */
export async function inviteManager(admin) {
  const email = `${randomUUID()}@example.com`;
  await admin.request('POST', '/invites', { email, role: 'manager', siteIds: [], processIds: [] });
  return email;
}

export function importVehicles({ admin, siteId }, registrations) {
  const vehicles = registrations.map((registration) => buildStockVehicle(registration));
  return admin.request('POST', '/imports/vehicles', { siteId, prepPlanId: null, isReady: false, vehicles });
}

export function buildStockVehicle(registration) {
  const emptyFieldNames = ['stockNo', 'make', 'model', 'year', 'colour', 'fuelType', 'mileage', 'keyTag', 'vin'];
  return { registration, ...Object.fromEntries(emptyFieldNames.map((name) => [name, null])) };
}
