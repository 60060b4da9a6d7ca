import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { actions } from '../src';
import { createScenario } from './support/createScenario';

let scenario, admin, manager, valeter;
beforeEach(() => {
  scenario = createScenario();
  ({ admin, manager, valeter } = scenario);
});

const getMember = ({ uid }) => scenario.getState().settings.members.find((member) => member.uid === uid);
const updateMember = (author, member, fields) =>
  scenario.attemptAction(author, actions.updateMember(member.uid, fields));

it("lets an admin change a member's role, sites and processes", () => {
  const fields = { role: 'manager', siteIds: [scenario.siteId], processIds: [scenario.getProcessId('MOT')] };

  updateMember(admin, valeter, fields);

  expect(getMember(valeter)).toMatchObject(fields);
});

it('lets a process user rename themselves', () => {
  updateMember(valeter, valeter, { displayName: ' Vicky Cole ' });

  expect(getMember(valeter).displayName).toBe('Vicky Cole');
});

it('refuses a role change combined with an own rename', () => {
  expect(updateMember(valeter, valeter, { displayName: 'Vicky', role: 'admin' })).toMatchObject({ code: 'forbidden' });
});

it('refuses a manager who renames a colleague', () => {
  expect(updateMember(manager, valeter, { displayName: 'Vicky' })).toMatchObject({ code: 'forbidden' });
});

it('refuses a change of email', () => {
  expect(updateMember(admin, valeter, { email: 'new@example.com' })).toMatchObject({ code: 'invalid_operation' });
});

it.each(['siteIds', 'processIds'])('refuses an unknown id in %s', (field) => {
  expect(updateMember(admin, valeter, { [field]: [randomUUID()] })).toMatchObject({ code: 'not_found' });
});

it.each([{ role: 'manager' }, { active: false }])('refuses %o for the last admin', (fields) => {
  expect(updateMember(admin, admin, fields)).toMatchObject({ code: 'last_admin' });
});

it('does not count a deactivated admin as a remaining admin', () => {
  updateMember(admin, manager, { role: 'admin', active: false });

  expect(updateMember(admin, admin, { role: 'manager' })).toMatchObject({ code: 'last_admin' });
});

it('lets an admin demote themselves once there is another', () => {
  updateMember(admin, manager, { role: 'admin' });

  expect(updateMember(admin, admin, { role: 'manager' })).toEqual({ ok: true });
});

it('closes the clock entry and timer of a deactivated member', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(valeter, actions.clockIn(scenario.siteId));
  scenario.performAction(valeter, actions.startJob(vehicle.jobs[0]));
  scenario.advanceMinutes(30);

  updateMember(admin, valeter, { active: false });

  expect([...scenario.getState().clockEntries.values()]).toMatchObject([{ outAt: '2027-01-04T08:30:00.000Z' }]);
  expect(scenario.getVehicle(vehicle).timeEntries).toMatchObject([{ end: '2027-01-04T08:30:00.000Z' }]);
});

it('refuses operations from a deactivated member', () => {
  updateMember(admin, valeter, { active: false });

  expect(scenario.attemptAction(valeter, actions.clockIn(scenario.siteId))).toMatchObject({ code: 'forbidden' });
});

it('refuses to reactivate a deleted account', () => {
  Object.assign(valeter, { email: null, active: false });

  expect(updateMember(admin, valeter, { active: true })).toMatchObject({ code: 'not_found' });
});
