export type CaptureAdapters = object;
