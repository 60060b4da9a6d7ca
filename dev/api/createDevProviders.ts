import type { Config } from '../../server/src/core/config';
import { createProviders, type Providers } from '../../server/src/providers';
import { sampleVehicleRecords } from '../stand-ins/sampleVehicleRecords';

/** Uses each real provider that is configured and a stand-in for the rest, and prints which. */
export function createDevProviders(config: Config): Providers {
  const providers = createProviders(config);
  console.log(`Vehicle look-up: ${providers.vehicleRecords ? 'DVSA' : 'stand-in (try AB12 CDE)'}`);
  return { ...providers, vehicleRecords: providers.vehicleRecords ?? sampleVehicleRecords };
}
