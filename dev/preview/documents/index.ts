import type { DocumentAdapters } from '@/device/documents/types';

export const documentAdapters: DocumentAdapters = {};
