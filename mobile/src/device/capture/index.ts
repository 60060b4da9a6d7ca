import type { CaptureAdapters } from './types';

export const captureAdapters: CaptureAdapters = {};
