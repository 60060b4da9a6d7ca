import { siteSchema } from '../../model';
import { isSameName } from '../../rules';
import { createSettingHandlers } from './createSettingHandlers';

const { set, update } = createSettingHandlers({
  collection: 'sites',
  schema: siteSchema,
  defaults: { lat: null, lng: null },
  isDuplicate: (first, second) => isSameName(first.name, second.name),
});

/** Vehicles and clock entries refer to sites permanently, so a site cannot be deleted. */
export const siteHandlers = { set, update };
