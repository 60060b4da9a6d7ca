import type { LocationAdapters } from './types';

export const locationAdapters: LocationAdapters = {};
