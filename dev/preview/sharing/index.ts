import type { SharingAdapters } from '@/device/sharing/types';

export const sharingAdapters: SharingAdapters = {};
