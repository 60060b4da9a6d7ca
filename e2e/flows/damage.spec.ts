import { openAddDamage, recordVideo, recordVoiceNote, selectOption, takePhoto } from '../support/damage';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';

test.use({ permissions: ['microphone', 'camera'] });

const pollJobs = (dealership, vehicle) =>
  expect.poll(async () => (await dealership.admin.getVehicle(vehicle.id)).jobs.filter((job) => job.damageItemId));

test('acceptance check 7: a minor scratch at £45 on two panels is estimated at £90.00', async ({
  page,
  dealership,
}) => {
  const vehicle = await openAddDamage(page, dealership);
  await pressButton(page, 'Pick on car');
  await page.getByTestId('diagram-nearside_front_door').click();
  await selectOption(page, 'Scratch');
  await selectOption(page, 'Minor');
  await pressButton(page, 'More panels');
  await pressButton(page, 'Save');

  await pressButton(page, 'Create 1 job');

  await expect(getButton(page, /^Nearside front door scratch/)).toContainText('£90.00');
  await pollJobs(dealership, vehicle).toMatchObject([{ estimatePence: 9000 }]);
});

test('acceptance check 8: a voice note becomes a planned job in the routed process', async ({ page, dealership }) => {
  const vehicle = await openAddDamage(page, dealership);

  await recordVoiceNote(page);
  await expect(getText(page, '“Deep scratch rear bumper”')).toBeVisible();
  await expect(getButton(page, /Rear bumper/)).toContainText('Bodyshop');
  await pressButton(page, 'Create 1 job');

  await expect(getButton(page, /^Rear bumper scratch/)).toContainText('Planned');
  await pollJobs(dealership, vehicle).toMatchObject([
    { state: 'planned', processId: dealership.getProcessId('Bodyshop') },
  ]);
});

test('a voice note made without the API survives a restart and is then transcribed', async ({ page, dealership }) => {
  await openAddDamage(page, dealership);
  await page.route(/\/(sync\/|events|media)/, (route) => route.abort());
  await recordVoiceNote(page);
  await expect(getText(page, 'Awaiting transcription')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Awaiting transcription')).toBeVisible();
  await page.unrouteAll();

  await expect(getText(page, 'Rear bumper')).toBeVisible();
});

test('an uploaded voice note plays back', async ({ page, dealership }) => {
  await openAddDamage(page, dealership);
  await recordVoiceNote(page);
  await getText(page, 'Rear bumper').waitFor();

  await pressButton(page, 'Play voice note');

  await expect(getButton(page, 'Pause voice note')).toBeVisible();
});

test('an uploaded video plays back', async ({ page, dealership }) => {
  await openAddDamage(page, dealership);
  await selectTab(page, 'Video');
  await recordVideo(page);
  await getText(page, 'Rear bumper').waitFor();

  await pressButton(page, 'Play video');

  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
});

test("a photo opens full screen on another manager's phone", async ({ page, secondPage, dealership }) => {
  await openAddDamage(page, dealership);
  await selectTab(page, 'Photo');
  const upload = page.waitForResponse(/\/media$/);
  await takePhoto(page, 'Take photo');
  await upload;

  await signIn(secondPage, await dealership.addMember('manager'));
  await openVehicle(secondPage);
  await pressButton(secondPage, '1 damage report to check');
  await pressButton(secondPage, 'Photo 1 of 1');

  await expect(secondPage.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 640);
});

test('a process user reports damage from a job and a manager confirms it', async ({ page, secondPage, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await openVehicle(page);
  await pressButton(page, /^Full valet/);
  await pressButton(page, 'Report damage');
  await pressButton(page, 'Type a note');
  await fillField(page, 'What you see', 'small dent on the bonnet');
  await pressButton(page, 'Save');
  await expect(getText(page, 'A manager checks this and creates the jobs.')).toBeVisible();

  await signIn(secondPage, dealership.admin);
  await openVehicle(secondPage);
  await pressButton(secondPage, '1 damage report to check');
  await pressButton(secondPage, 'Create 1 job');

  await pollJobs(dealership, vehicle).toMatchObject([{ title: 'Bonnet dent', state: 'planned' }]);
});
