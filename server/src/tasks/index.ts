import { archiveTasks } from './archive';
import { mailTasks } from './mail';
import { mediaTasks } from './media';
import { maintenanceTasks } from './maintenance';
import { lookupTasks } from './lookup';

export const TASKS = [...lookupTasks, ...archiveTasks, ...mailTasks, ...mediaTasks, ...maintenanceTasks];
