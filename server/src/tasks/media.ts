import type { TaskDefinition } from './types';

export const mediaTasks: TaskDefinition[] = [];
