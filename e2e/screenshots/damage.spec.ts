import { randomUUID } from 'node:crypto';
import { actions, MAX_AMOUNT_PENCE } from '@prepline/domain';
import { fixedTranscriber } from '../../dev/stand-ins/fixedTranscriber';
import { openAddDamage, recordVideo, recordVoiceNote, selectOption, takePhoto } from '../support/damage';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';
import { captureWithText, expireWorkspace, LONG_NAME } from '../support/vehicles';

test.use({ permissions: ['microphone', 'camera'] });

test('voice note to jobs', async ({ page, dealership }) => {
  await openAddDamage(page, dealership);
  await captureScreen(page, 'damage-add-voice');
  await pressButton(page, 'Tap to record');
  await getText(page, /^0:(?!0[01])\d\d$/).waitFor();
  await captureScreen(page, 'damage-add-recording');
  await pressButton(page, 'Tap to finish');
  await pressButton(page, 'Edit note');
  await fillField(page, 'What you see', 'Deep scratch rear bumper, small dent nearside front door.');
  await captureScreen(page, 'damage-check-note');
  await pressButton(page, 'Save');
  await captureScreen(page, 'damage-check');
  await pressButton(page, /Rear bumper/);
  await captureScreen(page, 'damage-check-item');
  await pressButton(page, 'Where: Rear bumper');
  await captureScreen(page, 'damage-check-area');
  await selectOption(page, 'Rear bumper');
  await pressButton(page, 'Save');
  await takePhoto(page, 'Add photo');
  await takePhoto(page, 'Add photo', 'dent');
  await getButton(page, 'Photo 2 of 2').waitFor();
  await pressButton(page, 'Create 2 jobs');
  await captureScreen(page, 'damage-check-created');
  await pressButton(page, 'Not now');

  await selectTab(page, /^Damage/);
  await getButton(page, /Rear bumper Scratch/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'damage-view-tab');
  await pressButton(page, /Rear bumper Scratch/);
  await captureScreen(page, 'damage-view-item');
  await pressButton(page, 'Photo 2 of 2');
  await captureScreen(page, 'damage-view-photo');
  await pressButton(page, 'Close');
  await pressButton(page, /^Rear bumper scratch/);
  await captureScreen(page, 'damage-view-job');
});

test('photo and video without signal', async ({ page, context, dealership }) => {
  await openAddDamage(page, dealership);
  await context.setOffline(true);
  await selectTab(page, 'Photo');
  await captureScreen(page, 'damage-add-photo');
  await takePhoto(page, 'Take photo');
  await getButton(page, 'Photo 1 of 1').waitFor();
  await captureScreen(page, 'damage-check-photo');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add damage');
  await selectTab(page, 'Video');
  await captureScreen(page, 'damage-add-video');
  await recordVideo(page);
  await getText(page, 'Awaiting transcription').waitFor();
  await captureScreen(page, 'damage-check-awaiting');
  await pressButton(page, 'Play video');
  await captureScreen(page, 'damage-view-video');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, '2 damage reports to check');
  await captureScreen(page, 'damage-view-drafts');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Offline/);
  await captureScreen(page, 'damage-sync-queue');

  await page.route(/\/media$/, (route) => route.fulfill({ status: 413 }));
  await context.setOffline(false);
  await getText(page, 'Some changes were not sent').waitFor();
  await captureScreen(page, 'damage-sync-refused');
});

test('failed transcription', async ({ page, dealership }) => {
  const { transcribeFile } = fixedTranscriber;
  await openAddDamage(page, dealership);
  fixedTranscriber.transcribeFile = () => Promise.reject(new Error('injected transcription failure'));
  try {
    await recordVoiceNote(page);
    await getText(page, 'Could not transcribe').waitFor();
  } finally {
    fixedTranscriber.transcribeFile = transcribeFile;
  }
  await captureScreen(page, 'damage-check-failed');
  await pressButton(page, 'Type a note');
  await fillField(page, 'What you see', 'Both front wheels kerbed, bad crack in the windscreen');
  await pressButton(page, 'Save');
  await captureScreen(page, 'damage-check-assumed');
});

test('empty tab, unpriced repair and duplicate', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ make: 'Ford', model: 'Focus', processes: ['Valet'] });
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await selectTab(page, 'Damage');
  await captureScreen(page, 'damage-view-empty');
  const fields = { area: 'roof', damageType: 'tear', severity: 'moderate', repairType: 'soft top' } as const;
  await dealership.admin.performAction(actions.reportDamage(vehicle.id, randomUUID(), { ...fields, source: 'manual' }));
  await pressButton(page, '1 damage report to check');
  await captureScreen(page, 'damage-check-unpriced');
  await pressButton(page, 'Create 1 job');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Add damage');
  await pressButton(page, 'Pick on car');
  await selectOption(page, 'Roof');
  await selectOption(page, 'Tear');
  await captureScreen(page, 'damage-add-item');
  await pressButton(page, 'Save');
  await getText(page, 'Already has a job').waitFor();
  await captureScreen(page, 'damage-check-duplicate');
});

test("a process user's report", async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await page.goto(`/vehicles/${vehicle.id}/damage/new`);
  await recordVoiceNote(page);
  await getText(page, 'Rear bumper').waitFor();
  await captureScreen(page, 'damage-view-report');
});

test('a long repair name at the largest price, then read-only', async ({ page, server, dealership }) => {
  const vehicle = await dealership.checkIn();
  const itemId = randomUUID();
  const repair = { repairType: LONG_NAME, severity: 'major', panelCount: 1 } as const;
  for (const action of [
    actions.createSetting('repairTypes', randomUUID(), { name: LONG_NAME }),
    actions.createSetting('priceEntries', randomUUID(), {
      ...repair,
      amountPence: MAX_AMOUNT_PENCE,
      labourMinutes: 60,
    }),
    actions.reportDamage(vehicle.id, itemId, {
      ...repair,
      area: 'nearside_rear_quarter',
      damageType: 'paint_damage',
      source: 'manual',
    }),
  ])
    await dealership.admin.performAction(action);
  await signIn(page, dealership.admin);
  await page.goto(`/vehicles/${vehicle.id}/damage/${itemId}`);
  await captureWithText(page, 'damage-check-long-name', 'Create 1 job');
  await pressButton(page, /Nearside rear quarter/);
  await captureScreen(page, 'damage-check-item-long-name');

  await expireWorkspace(server, dealership);
  await page.reload();
  await captureWithText(page, 'damage-check-read-only', /read-only/);
  await page.goto(`/vehicles/${vehicle.id}/damage/new`);
  await captureWithText(page, 'damage-add-read-only', 'Damage cannot be added');
});

test.describe('without the camera and microphone', () => {
  test.use({ permissions: ['geolocation'] });

  test('permission notice', async ({ page, dealership }) => {
    await openAddDamage(page, dealership);
    await getButton(page, 'Open Settings').waitFor();
    await captureScreen(page, 'damage-add-denied');
    await selectTab(page, 'Photo');
    await captureWithText(page, 'damage-add-camera-denied', 'Camera permission needed');
  });
});
