import { archiveIdleVehicles } from '../services/archive';
import type { TaskDefinition } from './types';

export const archiveTasks: TaskDefinition[] = [
  {
    name: 'archive_idle_vehicles',
    schedule: '20 2 * * *',
    run: (dependencies) => archiveIdleVehicles(dependencies, new Date().toISOString()),
  },
];
