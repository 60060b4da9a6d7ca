import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { PrintRecordSheet } from '@/components/records/PrintRecordSheet';
import { openSheet } from '@/stores/sheetStore';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, press, renderApp } from '../support/renderApp';

function addDamagePhoto(dealership, vehicleId) {
  const photo = { id: randomUUID(), vehicleId, kind: 'photo', uploaded: true };
  const damage = { source: 'photo', area: 'bonnet', damageType: 'dent', severity: 'minor', repairType: 'dent' };
  dealership.performAction(
    actions.reportDamage(vehicleId, randomUUID(), { ...damage, mediaIds: [photo.id], isConfirmed: true }),
  );
  const state = dealership.getState();
  const vehicles = new Map(state.vehicles).set(vehicleId, { ...state.vehicles.get(vehicleId), media: [photo] });
  dealership.workspace.commitState({ ...state, vehicles });
}

async function openRecordOffline({ hasPhoto = false } = {}) {
  const dealership = createTestDealership();
  const vehicle = dealership.checkIn({ processes: ['Valet'] });
  dealership.performAction(actions.completeJob(vehicle.jobs[0]));
  if (hasPhoto) addDamagePhoto(dealership, vehicle.id);
  const { services, connection } = await renderApp(dealership, { url: '/clock' });
  connection.isOnline = false;
  act(() => openSheet(<PrintRecordSheet vehicle={vehicle} />));
  await advanceTime();
  return services.adapters;
}

it('shares a PDF without costs by default', async () => {
  const { sharePdf } = await openRecordOffline();
  await press('button', 'Share PDF');
  expect(sharePdf).toHaveBeenCalledWith(expect.not.stringContaining('£'), 'AB12CDE-preparation-record.pdf');
});

it('prints with costs when they are switched on', async () => {
  const { printHtml } = await openRecordOffline();

  fireEvent(screen.getByLabelText('Include costs'), 'valueChange', true);
  await press('button', 'Print');

  expect(printHtml).toHaveBeenCalledWith(expect.stringContaining('£'));
});

it('says on screen and on paper that a photo could not be fetched', async () => {
  const { printHtml } = await openRecordOffline({ hasPhoto: true });
  await press('button', 'Print');

  expect(screen.getByText('1 photo could not be fetched')).toBeOnTheScreen();
  expect(printHtml).toHaveBeenCalledWith(expect.stringContaining('1 photo could not be fetched'));
});

it('shows a failure to create the PDF', async () => {
  (await openRecordOffline()).sharePdf.mockRejectedValue(new Error('disk full'));
  await press('button', 'Share PDF');
  expect(screen.getByText('The record could not be created. Try again.')).toBeOnTheScreen();
});
