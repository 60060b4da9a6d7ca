import type { LocationAdapters } from '@/device/location/types';

export const locationAdapters: LocationAdapters = {};
