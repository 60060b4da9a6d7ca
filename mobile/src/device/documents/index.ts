import type { DocumentAdapters } from './types';

export const documentAdapters: DocumentAdapters = {};
