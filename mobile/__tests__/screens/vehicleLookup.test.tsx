import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

const WRONG_DETAILS = { make: 'KIA', model: 'RIO', year: 2012, lastTestMileage: 90_000, advisories: ['Oil leak'] };

let dealership, vehicle;
beforeEach(() => {
  dealership = createTestDealership();
});

const getSavedVehicle = () => dealership.getVehicle(vehicle.id);

function renderDetails(fields = {}) {
  vehicle = dealership.checkIn(fields);
  return renderApp(dealership, { url: `/vehicles/${vehicle.id}?tab=details` });
}

it('leads from a vehicle without details to its edit form', async () => {
  await renderDetails({ make: null, model: null });

  await press('button', 'Check the registration, or enter the details');

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}/edit`);
});

describe('correcting a registration', () => {
  async function correctRegistration({ isOnline = true, ...fields } = {}) {
    const { connection } = await renderDetails({ registration: 'AB12CDF', ...WRONG_DETAILS, ...fields });
    await press('button', 'Edit');
    connection.isOnline = isOnline;
    await fillField('Registration', 'AB12 CDE');
    connection.isOnline = true;
  }

  it('replaces the looked-up details', async () => {
    await correctRegistration({ recallStatus: 'outstanding' });

    await press('button', 'Save');

    expect(getSavedVehicle()).toMatchObject({ model: 'FOCUS', lastTestMileage: 38_412, recallStatus: 'none_found' });
  });

  it('keeps a field that the user typed', async () => {
    await correctRegistration();
    await fillField('Model', 'Focus ST-Line');

    await press('button', 'Save');

    expect(getSavedVehicle()).toMatchObject({ make: 'FORD', model: 'Focus ST-Line' });
  });

  it('keeps the old details when the look-up is declined', async () => {
    await correctRegistration();
    fireEvent(screen.getByLabelText('Use the looked-up details'), 'valueChange', false);
    await advanceTime();

    await press('button', 'Save');

    expect(getSavedVehicle()).toMatchObject({ registration: 'AB12CDE', ...WRONG_DETAILS });
  });

  it('leaves an unavailable look-up pending', async () => {
    await correctRegistration({ isOnline: false });

    await press('button', 'Save');

    expect(getSavedVehicle().lookupPending).toBe(true);
  });

  it.each([
    ['none_found', null],
    ['outstanding', 'outstanding'],
  ])('changes recall status %s to %s when the look-up is unavailable', async (recallStatus, expected) => {
    await correctRegistration({ isOnline: false, recallStatus });

    await press('button', 'Save');

    expect(getSavedVehicle()).toMatchObject({ registration: 'AB12CDE', recallStatus: expected });
  });

  it('links a duplicate to the existing vehicle', async () => {
    dealership.checkIn();

    await correctRegistration();

    expect(screen.getByRole('button', { name: /AB12 CDE is already checked in/ })).toBeOnTheScreen();
  });
});

describe('a job from an advisory of the wrong registration', () => {
  beforeEach(async () => {
    await renderDetails({ registration: 'AB12CDF', ...WRONG_DETAILS });
    await press('tab', 'Jobs');
    await press('button', 'Add job: Oil leak');
  });

  async function correctRegistration() {
    await press('tab', 'Details');
    await press('button', 'Edit');
    await fillField('Registration', 'AB12 CDE');
    await press('button', 'Save');
  }

  it('is not flagged before the correction', () => {
    expect(screen.queryByText('1 job may not be needed')).toBeNull();
  });

  it('can be cancelled from the warning that follows the correction', async () => {
    await correctRegistration();

    await press('button', /^1 job may not be needed/);
    await press('button', 'Cancel 1 job');

    expect(getSavedVehicle().jobs).toMatchObject([{ title: 'Oil leak', cancelledAt: expect.any(String) }]);
  });
});

describe('Look up again', () => {
  it('repeats an unavailable recall check', async () => {
    await renderDetails({ recallStatus: 'unavailable' });

    await press('button', 'Look up again');

    expect(getSavedVehicle().recallStatus).toBe('none_found');
  });

  it('leaves recalls unchecked when it fails', async () => {
    const { connection } = await renderDetails();
    connection.isOnline = false;

    await press('button', 'Look up again');

    expect(screen.getByText('Recalls not checked')).toBeOnTheScreen();
  });

  it.each([
    ['Use the looked-up details', 'FOCUS'],
    ['Keep the current details', 'RIO'],
  ])('after "%s" stores model %s', async (buttonName, expected) => {
    await renderDetails(WRONG_DETAILS);
    await press('button', 'Look up again');

    await press('button', buttonName);

    expect(getSavedVehicle().model).toBe(expected);
  });
});
