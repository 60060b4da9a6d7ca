import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createMediaBackend } from '../support/createMediaBackend';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

const ITEM_ID = randomUUID();
const MEDIA_ID = randomUUID();
const ROOF_DENT = { area: 'roof', damageType: 'dent', severity: 'minor', repairType: 'dent removal', transcript: null };

let dealership, vehicle;

beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['Valet'] });
});

function openItem(fields = {}, options = {}) {
  const transcript = 'deep scratch rear bumper, small dent nearside front door';
  dealership.performAction(actions.reportDamage(vehicle.id, ITEM_ID, { source: 'manual', transcript, ...fields }));
  return renderApp(dealership, { url: `/vehicles/${vehicle.id}/damage/${ITEM_ID}`, ...options });
}

function confirmRoofDent() {
  dealership.performAction(
    actions.reportDamage(vehicle.id, randomUUID(), { ...ROOF_DENT, source: 'manual', isConfirmed: true }),
  );
}

const listDamageJobs = () => dealership.getVehicle(vehicle.id).jobs.filter((job) => job.damageItemId);

describe('a draft', () => {
  it('becomes one planned job for each item', async () => {
    await openItem();

    await press('button', 'Create 2 jobs');

    expect(listDamageJobs()).toMatchObject([
      { title: 'Rear bumper scratch', state: 'planned', estimatePence: 18_000 },
      { title: 'Nearside front door dent', state: 'planned', estimatePence: 6500 },
    ]);
  });

  it('marks damage that already has an open job', async () => {
    confirmRoofDent();

    await openItem({ transcript: 'dent on the roof, dent on the bonnet' });

    expect(screen.getByRole('button', { name: /Already has a job/ })).toHaveTextContent(/Roof/);
  });

  it('numbers its items after the confirmed ones', async () => {
    confirmRoofDent();

    await openItem({ transcript: 'dent on the bonnet' });

    expect(screen.getByRole('button', { name: /Bonnet/ })).toHaveTextContent(/^2Bonnet/);
  });

  it('offers to request its jobs', async () => {
    await openItem();
    await press('button', 'Create 2 jobs');

    await press('button', 'Request all');

    expect(listDamageJobs().map((job) => job.state)).toEqual(['requested', 'requested']);
  });

  it('offers to approve its jobs', async () => {
    await openItem();
    await press('button', 'Create 2 jobs');

    await press('button', 'Approve all');

    expect(listDamageJobs().map((job) => job.state)).toEqual(['approved', 'approved']);
  });

  it('follows a corrected note while offline', async () => {
    const { connection } = await openItem();
    connection.isOnline = false;
    await press('button', 'Edit note');
    await fillField('What you see', 'small dent bonnet');

    await press('button', 'Save');

    expect(screen.getByText('Bonnet')).toBeOnTheScreen();
  });

  it('marks a severity that the note did not state', async () => {
    await openItem({ transcript: 'dent on the bonnet' });

    expect(screen.getByText(/\? Check$/)).toBeOnTheScreen();
  });

  it('says when the note names no damage', async () => {
    await openItem({ transcript: 'customer collects on Friday' });

    expect(screen.getByText('No damage recognised')).toBeOnTheScreen();
  });

  it.each(['No price set', 'plus 1 unpriced', 'Check process'])(
    'shows "%s" for an unmatched repair type',
    async (expectedText) => {
      await openItem({ ...ROOF_DENT, repairType: 'vinyl wrap' });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('starts an item on the tapped part of the diagram', async () => {
    await openItem();

    fireEvent.press(screen.getByTestId('diagram-offside_rear_door', { includeHiddenElements: true }));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Where: Offside rear door' })).toBeOnTheScreen();
  });

  it('suggests another repair when the severity changes', async () => {
    await openItem();
    await press('button', /Rear bumper/);

    await press('radio', 'Minor');

    expect(screen.getByRole('button', { name: 'Repair: Scratch' })).toBeOnTheScreen();
  });

  it('keeps a chosen repair when the severity changes', async () => {
    await openItem({ ...ROOF_DENT, repairType: 'repaint' });
    await press('button', /Roof/);

    await press('radio', 'Major');

    expect(screen.getByRole('button', { name: 'Repair: Repaint' })).toBeOnTheScreen();
  });

  it('keeps edits after leaving the screen', async () => {
    await openItem({}, { url: `/vehicles/${vehicle.id}` });
    await press('button', '1 damage report to check');
    await press('button', /Rear bumper/);
    await press('button', 'Remove from list');

    await press('button', 'Back');
    await press('button', '1 damage report to check');

    expect(screen.getByRole('button', { name: 'Create 1 job' })).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await openItem();
    await press('button', 'Discard report');

    await press('button', 'Discard');

    expect(dealership.getVehicle(vehicle.id).damageItems).toMatchObject([{ discardedAt: expect.any(String) }]);
  });

  it('offers a process user no confirmation', async () => {
    await openItem({}, { member: dealership.addMember('process_user', { processes: ['Valet'] }) });

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Back', 'Done']);
  });

  it('tells a process user that a colleague’s report is waiting', async () => {
    await openItem({}, { member: dealership.addMember('process_user', { processes: ['Valet'] }) });

    expect(screen.getByText('Waiting for a manager')).toBeOnTheScreen();
  });

  it("is flagged on the vehicle's card", async () => {
    await openItem({}, { url: '/' });

    expect(screen.getByText('Damage to check')).toBeOnTheScreen();
  });
});

describe('a confirmed item', () => {
  function openVideoItem() {
    createMediaBackend(dealership).storeUpload('clip.mp4', {
      fields: { id: MEDIA_ID, vehicleId: vehicle.id, kind: 'video' },
    });
    return openItem(
      { ...ROOF_DENT, source: 'video', mediaIds: [MEDIA_ID], isConfirmed: true },
      { routes: { [`HEAD /media/${MEDIA_ID}`]: () => ({ status: 200 }) } },
    );
  }

  it('plays its video with the bearer header', async () => {
    await openVideoItem();

    await press('button', 'Play video');

    expect(screen.getByTestId('video-player').props).toMatchObject({
      uri: `http://localhost/media/${MEDIA_ID}`,
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
    });
  });

  it('explains that its video cannot load offline', async () => {
    const { connection } = await openVideoItem();
    connection.isOnline = false;

    await press('button', 'Play video');

    expect(screen.getByText('Could not load this. Check your signal and try again.')).toBeOnTheScreen();
  });

  it('steps through its photos', async () => {
    await openItem({ ...ROOF_DENT, mediaIds: [randomUUID(), randomUUID()], isConfirmed: true });
    await press('button', 'Photo 1 of 2');

    await press('button', 'Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('shows the number that it has in the list', async () => {
    confirmRoofDent();

    await openItem({ ...ROOF_DENT, area: 'tailgate', isConfirmed: true });

    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  it('is shown on its job', async () => {
    await openItem({ ...ROOF_DENT, isConfirmed: true }, { url: `/vehicles/${vehicle.id}/jobs/${ITEM_ID}` });

    expect(screen.getByText('Dent · Dent removal')).toBeOnTheScreen();
  });
});
