import { randomUUID } from 'node:crypto';
import { actions, damageAreaSchema } from '@prepline/domain';
import { CAR_DIAGRAM_MARKERS } from '@/constants/carDiagram';
import { listConfirmedDamage } from '@/lib/damage/damageItems';
import { applyReviewEdits, listSuggestedItems, NO_EDITS, planConfirmation } from '@/lib/damage/damageReview';
import { createTestDealership } from '../support/createTestDealership';

const TRANSCRIPT = 'deep scratch rear bumper, small dent bonnet';
const ROOF_DENT = { area: 'roof', damageType: 'dent', severity: 'major', repairType: 'panel repair', panelCount: 1 };

function createDraft(fields = {}) {
  const dealership = createTestDealership();
  const { id } = dealership.checkIn();
  dealership.performAction(
    actions.reportDamage(id, randomUUID(), { source: 'manual', transcript: TRANSCRIPT, ...fields }),
  );
  const [draft] = dealership.getVehicle(id).damageItems;
  const { settings } = dealership.getState();
  return { dealership, draft, settings, items: listSuggestedItems(draft, settings) };
}

const listAreas = (items) => items.map((item) => item.fields.area);
const listFields = (items) => items.map((item) => item.fields);

it("lists the draft's picked item before those of its note", () => {
  expect(listAreas(createDraft(ROOF_DENT).items)).toEqual(['roof', 'rear_bumper', 'bonnet']);
});

it('does not repeat a picked item that the note also describes', () => {
  expect(listFields(createDraft({ ...ROOF_DENT, transcript: 'dent on the roof' }).items)).toEqual([ROOF_DENT]);
});

it("preselects the price entry's panel count", () => {
  const { draft, settings } = createDraft();
  const priceEntries = settings.priceEntries.map((entry) => ({ ...entry, panelCount: 3 }));

  expect(listSuggestedItems(draft, { ...settings, priceEntries })[0].fields.panelCount).toBe(3);
});

it('keeps an edit on its item when a correction removes an earlier item', () => {
  const { draft, settings, items } = createDraft();
  const edits = { fieldsByKey: { [items[1].key]: { ...items[1].fields, panelCount: 2 } }, addedKeys: [] };

  const correctedItems = listSuggestedItems({ ...draft, transcript: 'small dent bonnet' }, settings);

  expect(listFields(applyReviewEdits(correctedItems, edits))).toMatchObject([{ area: 'bonnet', panelCount: 2 }]);
});

it('omits removed items and includes added ones', () => {
  const { items } = createDraft();
  const edits = { fieldsByKey: { [items[0].key]: null, added: ROOF_DENT }, addedKeys: ['added'] };

  expect(listAreas(applyReviewEdits(items, edits))).toEqual(['bonnet', 'roof']);
});

it('creates each job once when two phones confirm the same draft', () => {
  const { dealership, draft, items } = createDraft();

  dealership.performAction(planConfirmation(draft, listFields(items)).action);
  dealership.performAction(planConfirmation(draft, listFields(items)).action);

  expect(dealership.getVehicle(draft.vehicleId).jobs.map((job) => job.title)).toEqual([
    'Rear bumper scratch',
    'Bonnet dent',
  ]);
});

it('keeps the order of the review after confirmation', () => {
  const { dealership, draft, items } = createDraft({
    transcript: 'dent tailgate, dent roof, dent grille, dent bonnet',
  });
  const reviewItems = applyReviewEdits(items, NO_EDITS);

  dealership.performAction(planConfirmation(draft, listFields(reviewItems)).action);

  const confirmedAreas = listConfirmedDamage(dealership.getVehicle(draft.vehicleId)).map((item) => item.area);
  expect(confirmedAreas).toEqual(['grille', 'bonnet', 'roof', 'tailgate']);
  expect(listAreas(reviewItems)).toEqual(confirmedAreas);
});

it('creates a job for each of several identical items', () => {
  const { dealership, draft } = createDraft();

  dealership.performAction(planConfirmation(draft, [ROOF_DENT, ROOF_DENT, ROOF_DENT]).action);

  expect(dealership.getVehicle(draft.vehicleId).jobs).toHaveLength(3);
});

it("shares the draft's media and transcript with the other items", () => {
  const mediaIds = [randomUUID()];
  const { dealership, draft, items } = createDraft({ mediaIds });

  dealership.performAction(planConfirmation(draft, listFields(items)).action);

  expect(dealership.getVehicle(draft.vehicleId).damageItems[1]).toMatchObject({ mediaIds, transcript: TRANSCRIPT });
});

it('gives each of the 45 areas its own marker point', () => {
  const points = damageAreaSchema.options.map(
    (area) => `${CAR_DIAGRAM_MARKERS[area].x},${CAR_DIAGRAM_MARKERS[area].y}`,
  );

  expect(new Set(points).size).toBe(45);
});
