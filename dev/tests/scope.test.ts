import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { expect } from 'vitest';
import { createPhone } from './support/createPhone';
import { it } from './support/fixtures';

async function addSite(dealership) {
  const siteId = randomUUID();
  await dealership.admin.performAction(actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }));
  return siteId;
}

/** Returns the vehicles on a process user's phone after their scope changes. */
async function changeScope(backend, dealership, initialScope, changedFields) {
  const member = await dealership.addMember('process_user', initialScope);
  const phone = await createPhone(backend, member);
  await dealership.admin.performAction(actions.updateMember(member.uid, changedFields));
  await phone.sync();
  await phone.restart();
  return [...phone.getState().view.vehicles.values()];
}

it('delivers a vehicle whole when a member gains its process', async ({ backend, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Workshop', 'Valet'] });

  expect(
    await changeScope(backend, dealership, { processes: [] }, { processIds: [dealership.getProcessId('Valet')] }),
  ).toEqual([vehicle]);
});

it('removes a vehicle when a member loses its process', async ({ backend, dealership }) => {
  await dealership.checkIn({ processes: ['Valet'] });

  expect(await changeScope(backend, dealership, { processes: ['Valet'] }, { processIds: [] })).toEqual([]);
});

it('delivers a vehicle whole when a member gains its site', async ({ backend, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  const initialScope = { processes: ['Valet'], siteIds: [await addSite(dealership)] };

  expect(await changeScope(backend, dealership, initialScope, { siteIds: [dealership.siteId] })).toEqual([vehicle]);
});

it('removes a vehicle when a member loses its site', async ({ backend, dealership }) => {
  await dealership.checkIn({ processes: ['Valet'] });

  expect(
    await changeScope(backend, dealership, { processes: ['Valet'] }, { siteIds: [await addSite(dealership)] }),
  ).toEqual([]);
});
