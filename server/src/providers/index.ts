import type { Config } from '../core/config';
import { createDvsaClient } from './vehicleRecords/createDvsaClient';
import type { VehicleRecords } from './vehicleRecords/types';

/** The services outside PostgreSQL. Each entry point supplies its own. */
export interface Providers {
  /** Null when unconfigured, in which case the app offers manual entry. */
  vehicleRecords: VehicleRecords | null;
}

export function createProviders(config: Config): Providers {
  return { vehicleRecords: createDvsaClient(config) };
}
