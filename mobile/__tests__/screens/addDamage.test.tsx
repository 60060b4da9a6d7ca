import { act, screen } from 'expo-router/testing-library';
import { CAPTURED_FILES, createUploadRefusal } from '../support/adapters/capture';
import { createMediaBackend } from '../support/createMediaBackend';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

let dealership, vehicle, backend, adapters;

beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['Valet'] });
  backend = createMediaBackend(dealership);
  adapters = backend.adapters;
});

const openAddDamage = (options = {}) =>
  renderApp(dealership, { url: `/vehicles/${vehicle.id}/damage/new`, adapters, routes: backend.routes, ...options });

async function recordVoiceNote() {
  await press('button', 'Tap to record');
  await press('button', 'Tap to finish');
}

async function takePhoto() {
  await press('tab', 'Photo');
  await press('button', 'Take photo');
}

async function saveRoofDent() {
  await press('radio', 'Roof');
  await press('radio', 'Dent');
  await press('button', 'Save');
}

it('reopens in the mode that was used last', async () => {
  await openAddDamage({ url: `/vehicles/${vehicle.id}` });
  await press('button', 'Add damage');
  await press('tab', 'Photo');
  await press('button', 'Back');

  await press('button', 'Add damage');

  expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
});

describe('voice', () => {
  it('shows the elapsed time while recording', async () => {
    await openAddDamage();

    await press('button', 'Tap to record');

    expect(screen.getByText('0:18')).toBeOnTheScreen();
  });

  it('turns a note into priced items', async () => {
    await openAddDamage();

    await recordVoiceNote();

    expect(screen.getByText('£245.00')).toBeOnTheScreen();
  });

  it('awaits transcription while offline', async () => {
    const { connection } = await openAddDamage();
    connection.isOnline = false;

    await recordVoiceNote();

    expect(screen.getByText('Awaiting transcription')).toBeOnTheScreen();
  });

  it('asks before creating jobs without the transcript', async () => {
    const { connection } = await openAddDamage();
    connection.isOnline = false;
    await recordVoiceNote();
    await press('button', 'Choose from a list');
    await saveRoofDent();

    await press('button', 'Create 1 job');

    expect(screen.getByText('Go ahead without the transcript?')).toBeOnTheScreen();
  });

  it('plays a queued note while offline', async () => {
    const { connection } = await openAddDamage();
    connection.isOnline = false;
    await recordVoiceNote();

    await press('button', 'Play voice note');

    expect(screen.getByRole('button', { name: 'Pause voice note' })).toBeOnTheScreen();
  });

  it('retries a failed transcription', async () => {
    backend.transcription.status = 'failed';
    await openAddDamage();
    await recordVoiceNote();
    backend.transcription.status = 'done';

    await press('button', 'Try again');

    expect(screen.getByRole('button', { name: 'Create 2 jobs' })).toBeOnTheScreen();
  });

  it('says when a note holds no speech', async () => {
    backend.transcription.transcript = '';
    await openAddDamage();

    await recordVoiceNote();

    expect(screen.getByText('No speech was heard')).toBeOnTheScreen();
  });

  it('asks before Back abandons a recording', async () => {
    await openAddDamage();
    await press('button', 'Tap to record');

    await press('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it.each([
    ['microphone', 'Voice', 'Microphone permission needed'],
    ['microphone', 'Video', 'Microphone permission needed'],
    ['microphone', 'Photo', 'Take photo'],
    ['camera', 'Photo', 'Camera permission needed'],
    ['camera', 'Video', 'Camera permission needed'],
    ['camera', 'Voice', 'Tap to record'],
  ])('with the %s blocked, %s shows "%s"', async (blockedPermission, mode, expectedText) => {
    adapters.capturePermissions.isBlocked.mockImplementation(async (permission) => permission === blockedPermission);
    await openAddDamage();

    await press('tab', mode);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Open Settings after a refused prompt', async () => {
    adapters.capturePermissions.request.mockResolvedValue(false);
    const { services } = await openAddDamage();
    await press('button', 'Tap to record');

    await press('button', 'Open Settings');

    expect(services.adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('enables the mode on returning from Settings', async () => {
    adapters.capturePermissions.isBlocked.mockResolvedValue(true);
    const { returnToForeground } = await openAddDamage();
    adapters.capturePermissions.isBlocked.mockResolvedValue(false);

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Tap to record' })).toBeEnabled();
  });
});

describe('camera', () => {
  it('suggests nothing for a photo', async () => {
    await openAddDamage();

    await takePhoto();

    expect(screen.getByRole('button', { name: 'Create jobs' })).toBeDisabled();
  });

  it('stops at ten photos', async () => {
    await openAddDamage();
    await takePhoto();

    for (let photoCount = 1; photoCount < 10; photoCount++) await press('button', 'Add photo');

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('deletes the queued file of a removed photo', async () => {
    const { connection } = await openAddDamage();
    connection.isOnline = false;
    await takePhoto();
    await press('button', 'Photo 1 of 1');

    await press('button', 'Remove photo');
    await press('button', 'Remove photo');

    expect(adapters.mediaFiles.fileNames.size).toBe(0);
  });

  it('explains a video that is too long', async () => {
    adapters.camera.capture.mockResolvedValue({ ...CAPTURED_FILES.video, durationMs: 90_000 });
    await openAddDamage();
    await press('tab', 'Video');

    await press('button', 'Record video');

    expect(screen.getByText('That video is over 60 seconds. Film a shorter one.')).toBeOnTheScreen();
  });

  it('reopens the draft after the app is killed behind the camera', async () => {
    adapters.camera.capture.mockReturnValue(new Promise(() => undefined));
    adapters.camera.takePendingCapture.mockResolvedValue(CAPTURED_FILES.photo);
    const { keyValueStorage, secureStorage } = (await openAddDamage()).services.adapters;
    await takePhoto();
    screen.unmount();

    await openAddDamage({ url: '/', member: null, adapters: { ...adapters, keyValueStorage, secureStorage } });

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it('lists the damage in a note while it is typed', async () => {
    await openAddDamage();
    await press('button', 'Type a note');

    await fillField('What you see', 'NSF alloy kerbed');

    expect(screen.getByText('Nearside front wheel')).toBeOnTheScreen();
  });

  it("saves a process user's picked item as a draft", async () => {
    await openAddDamage({ member: dealership.addMember('process_user', { processes: ['Valet'] }) });
    await press('button', 'Pick on car');

    await saveRoofDent();

    expect(dealership.getVehicle(vehicle.id).damageItems).toMatchObject([
      { area: 'roof', repairType: 'dent removal', confirmedAt: null },
    ]);
  });

  it('requires a damage type', async () => {
    await openAddDamage();
    await press('button', 'Pick on car');
    await press('radio', 'Roof');

    await press('button', 'Save');

    expect(screen.getByText('Choose what it is')).toBeOnTheScreen();
  });
});

describe('a refused recording', () => {
  beforeEach(async () => {
    adapters.mediaFiles.upload.mockImplementationOnce(createUploadRefusal(415, 'unsupported_media'));
    await openAddDamage();
    await recordVoiceNote();
    await press('button', 'The server could not read this file.');
  });

  it('is sent again by Retry', async () => {
    await press('button', 'Retry');

    expect(dealership.getVehicle(vehicle.id).media).toHaveLength(1);
  });

  it('leaves its draft on Discard', async () => {
    await press('button', 'Discard');
    await press('button', 'Discard');

    expect(dealership.getVehicle(vehicle.id).damageItems).toMatchObject([{ mediaIds: [] }]);
  });
});

it('clears the image cache at sign-out', async () => {
  const { services } = await openAddDamage();

  await act(() => services.signOut());
  await advanceTime();

  expect(adapters.clearImageCache).toHaveBeenCalledTimes(1);
});
