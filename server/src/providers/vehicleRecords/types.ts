import type { VehicleLookup } from '@prepline/domain';

export interface VehicleRecords {
  /** Resolves to null for an unknown registration, and rejects during an outage. */
  findVehicle(registration: string): Promise<VehicleLookup | null>;
}
