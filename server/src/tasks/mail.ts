import type { TaskDefinition } from './types';

export const mailTasks: TaskDefinition[] = [];
