import type { CaptureAdapters } from '@/device/capture/types';

export const captureAdapters: CaptureAdapters = {};
