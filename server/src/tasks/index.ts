import { archiveTasks } from './archive';
import { lookupTasks } from './lookup';
import { mailTasks } from './mail';
import { maintenanceTasks } from './maintenance';
import { mediaTasks } from './media';

export const TASKS = [...lookupTasks, ...archiveTasks, ...mailTasks, ...mediaTasks, ...maintenanceTasks];
