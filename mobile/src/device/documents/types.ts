export type DocumentAdapters = object;
