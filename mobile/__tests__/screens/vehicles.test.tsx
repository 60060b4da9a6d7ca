import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

it('links a duplicate registration to the existing vehicle', async () => {
  const dealership = createTestDealership();
  const vehicle = dealership.checkIn();
  await renderApp(dealership, { url: '/check-in' });

  await fillField('Registration', 'ab12 cde');
  await press('button', /AB12 CDE is already checked in/);

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}`);
});

it('assigns a process from the vehicle', async () => {
  const dealership = createTestDealership();
  dealership.checkIn();
  await renderApp(dealership);
  await press('button', /AB12 CDE/);

  await press('button', 'Assign processes');
  await press('checkbox', /^Valet/);
  await press('button', 'Assign 1 process');

  expect(screen.getByLabelText('Valet: Active')).toBeOnTheScreen();
});
