export type SharingAdapters = object;
