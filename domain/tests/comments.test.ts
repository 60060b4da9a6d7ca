import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { actions } from '../src';
import { buildRawAction, createScenario } from './support/createScenario';

let scenario, vehicle;
beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['Valet'] });
});

const addComment = (input, member = scenario.valeter) =>
  scenario.attemptAction(member, actions.addComment(vehicle.id, input));
const listComments = () => scenario.getVehicle(vehicle).activityEvents.filter((event) => event.type === 'comment');

it('appends a comment with its author and mentions', () => {
  const details = { text: 'Mats are missing', mentionedUids: [scenario.manager.uid] };

  addComment(details);

  expect(listComments()).toMatchObject([{ actorUid: scenario.valeter.uid, details }]);
});

it('stores the current name of a member who was renamed after the comment was written', () => {
  const { uid, displayName } = scenario.manager;

  addComment({ text: 'Ask @Old Name', mentionedUids: [uid], mentionedNames: { [uid]: 'Old Name' } });

  expect(listComments()[0].details.text).toBe(`Ask @${displayName}`);
});

it.each([
  ['blank text', ' \n'],
  ['text over 4,000 characters', 'a'.repeat(4001)],
])('rejects %s', (_description, text) => {
  expect(addComment({ text })).toMatchObject({ ok: false, code: 'invalid_operation' });
});

it('rejects a mention of a uid outside the workspace', () => {
  expect(addComment({ text: 'Hello', mentionedUids: [randomUUID()] })).toMatchObject({ ok: false, code: 'not_found' });
});

it('rejects a comment from a member who cannot see the vehicle', () => {
  expect(addComment({ text: 'Hello' }, scenario.bodyTechnician)).toMatchObject({ ok: false, code: 'forbidden' });
});

it('rejects a comment on an archived vehicle', () => {
  scenario.performAction(scenario.admin, actions.archiveVehicle(vehicle.id));

  expect(addComment({ text: 'Hello' })).toMatchObject({ ok: false, code: 'vehicle_archived' });
});

it.each(['set', 'update', 'delete'])('leaves an existing comment unchanged by a later %s', (op) => {
  addComment({ text: 'Original' });

  scenario.attemptAction(
    scenario.admin,
    buildRawAction(op, `vehicles/${vehicle.id}/comments/${listComments()[0].id}`, { text: 'Edited' }),
  );

  expect(listComments().map((comment) => comment.details.text)).toEqual(['Original']);
});
