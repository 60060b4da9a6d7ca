import type { TaskDefinition } from './types';

export const archiveTasks: TaskDefinition[] = [];
