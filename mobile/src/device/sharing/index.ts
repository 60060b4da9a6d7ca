import type { SharingAdapters } from './types';

export const sharingAdapters: SharingAdapters = {};
