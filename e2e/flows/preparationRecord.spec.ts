import { actions } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { createPreparedVehicle, openRecordSheet, shareRecord } from '../support/preparationRecord';
import { signIn } from '../support/steps';

test('the preparation record embeds the damage photos', async ({ page, dealership }) => {
  await createPreparedVehicle(dealership);
  await signIn(page, dealership.admin);
  await openRecordSheet(page);

  const photo = (await shareRecord(page)).getByRole('img', { name: 'Rear bumper' });

  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(photo).toHaveJSProperty('naturalWidth', 480);
});

test('the preparation record shows markup in user text as text', async ({ page, dealership }) => {
  const vehicleId = await createPreparedVehicle(dealership);
  await dealership.admin.performAction(actions.updateVehicle(vehicleId, { stockNo: '<b>A&amp;B</b>' }));
  await signIn(page, dealership.admin);
  await openRecordSheet(page);

  await expect((await shareRecord(page)).getByText('<b>A&amp;B</b>')).toBeVisible();
});
