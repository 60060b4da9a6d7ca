import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

const GROUP_TITLES = ['Dealership', 'Workflow and prices', 'Records', 'This phone'];

let dealership;
beforeEach(() => {
  dealership = createTestDealership();
});

it.each([
  ['admin', GROUP_TITLES],
  ['manager', ['Records', 'This phone']],
  ['process_user', ['This phone']],
])('shows the role %s the groups %j', async (role, expectedTitles) => {
  await renderApp(dealership, { member: dealership.addMember(role), url: '/settings' });

  expect(GROUP_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

it.each(['team', 'team/invite', 'team/any-uid', 'sites', 'sites/new', 'dealership', 'trial', 'delete-workspace'])(
  'refuses a manager /settings/%s',
  async (path) => {
    await renderApp(dealership, { member: dealership.addMember('manager'), url: `/settings/${path}` });

    expect(screen.getByText('Only admins can open this screen.')).toBeOnTheScreen();
  },
);

describe('dealership details', () => {
  it('saves only the changed fields', async () => {
    await renderApp(dealership, { url: '/settings/dealership' });

    await fillField('Target days to ready', '7');
    await press('button', 'Time zone: United Kingdom');
    await press('radio', /Ireland/);
    await press('button', 'Save');

    const { workspace } = dealership.getState();
    expect(workspace).toMatchObject({ targetDays: 7, timeZone: 'Europe/Dublin' });
    expect(Object.keys(workspace.fieldUpdatedAt).sort()).toEqual(['targetDays', 'timeZone']);
  });

  it.each([
    ['', 'Fill this in'],
    ['2.5', 'Enter a whole number'],
    ['366', 'Enter 365 or less'],
  ])('refuses the target days "%s"', async (text, expectedError) => {
    await renderApp(dealership, { url: '/settings/dealership' });

    await fillField('Target days to ready', text);
    await press('button', 'Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe('sites', () => {
  async function saveSiteName(buttonName, siteName) {
    await renderApp(dealership, { url: '/settings/sites' });
    await press('button', buttonName);
    await fillField('Site name', siteName);
    await press('button', 'Save');
  }

  it('adds a site', async () => {
    await saveSiteName('Add site', 'York');

    expect(dealership.getState().settings.sites).toMatchObject([{ name: 'Leeds' }, { name: 'York' }]);
  });

  it('renames a site', async () => {
    await saveSiteName(/Leeds/, 'York');

    expect(dealership.getState().settings.sites).toMatchObject([{ name: 'York' }]);
  });

  it('returns to the list after a save', async () => {
    await saveSiteName('Add site', 'York');

    expect(screen).toHavePathname('/settings/sites');
  });

  it('asks before discarding a name that was refused', async () => {
    await saveSiteName('Add site', 'leeds');

    await press('button', 'Back');

    expect(screen.getByText('Keep editing')).toBeOnTheScreen();
  });

  it('refuses a duplicate name', async () => {
    await saveSiteName('Add site', 'leeds');

    expect(screen.getByText('There is already one with this name.')).toBeOnTheScreen();
  });
});

describe('set-up checklist', () => {
  it('counts a checked-in vehicle as a completed step', async () => {
    dealership.checkIn();

    await renderApp(dealership);

    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  it("opens a step's screen", async () => {
    await renderApp(dealership);

    await press('button', /^Finish setting up/);
    await press('button', /Put your site on the map/);

    expect(screen).toHavePathname(`/settings/sites/${dealership.siteId}`);
  });

  it('is dismissed for the whole workspace', async () => {
    await renderApp(dealership);

    await press('button', 'Hide set-up checklist');

    expect(screen.queryByText('Finish setting up')).toBeNull();
    expect(dealership.getState().workspace.isSetupDismissed).toBe(true);
  });

  it('is hidden from a manager', async () => {
    await renderApp(dealership, { member: dealership.addMember('manager') });

    expect(screen.queryByText('Finish setting up')).toBeNull();
  });
});
