import { create } from 'zustand';

/** Each member's chosen site filter, by uid: `all`, `own` or a site id. */
export const useSiteFilterStore = create<Record<string, string>>(() => ({}));
