import { lookupTasks } from './lookup';

export const TASKS = [...lookupTasks];
