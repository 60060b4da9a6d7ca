import { listSetupSteps } from '@/lib/settings/setupSteps';

const NEW_SETTINGS = { members: [{}], priceEntries: [{ isExample: true }], sites: [{ lat: null }] };

it.each([
  [{}, []],
  [{ members: [{}, {}] }, ['team']],
  [{ priceEntries: [{ isExample: true }, { isExample: false }] }, ['prices']],
  [{ sites: [{ lat: 0 }] }, ['sitePosition']],
])('derives from the settings %j the completed steps %j', (settings, expectedIds) => {
  const steps = listSetupSteps({ ...NEW_SETTINGS, ...settings }, false);

  expect(steps.filter((step) => step.isDone).map((step) => step.id)).toEqual(expectedIds);
});

it.each([
  [[{ id: 'leeds' }], '/settings/sites/leeds'],
  [[{ id: 'leeds' }, { id: 'york' }], '/settings/sites'],
])('links the position step for the sites %j to %s', (sites, expectedPath) => {
  expect(listSetupSteps({ ...NEW_SETTINGS, sites }, false).at(-1).path).toBe(expectedPath);
});

it('links the team step to the invite form until someone has joined', () => {
  expect(listSetupSteps(NEW_SETTINGS, false).find(({ id }) => id === 'team').path).toBe('/settings/team/invite');
});
