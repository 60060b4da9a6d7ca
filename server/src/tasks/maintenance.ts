import { pruneExpiredRecords } from '../services/maintenance';
import type { TaskDefinition } from './types';

export const maintenanceTasks: TaskDefinition[] = [
  { name: 'prune_expired_records', schedule: '40 2 * * *', run: pruneExpiredRecords },
];
