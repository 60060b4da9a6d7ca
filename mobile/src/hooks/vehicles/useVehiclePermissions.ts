import type { Vehicle } from '@prepline/domain';
import { useIsReadOnly } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useWorkspaceState';

/** `canWrite` covers the changes that every role may make, and `canManage` those of managers. */
export function useVehiclePermissions(vehicle: Vehicle) {
  const isManager = useIsManager();
  const canWrite = !useIsReadOnly() && vehicle.status !== 'archived';
  return { canWrite, canManage: canWrite && isManager };
}
