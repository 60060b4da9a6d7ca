import { findCurrentParkingFix, findOpenHold, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { PrintRecordSheet } from '@/components/records/PrintRecordSheet';
import { MenuSheet, type MenuItem } from '@/components/ui';
import { useVehicleClosingActions } from '@/hooks/vehicles/useVehicleClosingActions';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { holdStrings } from '@/i18n/holds';
import { findStrings } from '@/i18n/parking';
import {
  priorityStrings,
  processStrings,
  vehicleBudgetStrings,
  vehicleDetailStrings as strings,
} from '@/i18n/vehicles';
import { formatRegistration, formatVehicleName } from '@/lib/vehicles/vehicleText';
import { openSheet } from '@/stores/sheetStore';
import { AssignProcessesSheet } from './AssignProcessesSheet';
import { BudgetSheet } from './BudgetSheet';
import { HoldSheet } from './HoldSheet';
import { MoveVehicleSheet } from './MoveVehicleSheet';
import { PrioritySheet } from './PrioritySheet';

function getPriorityLabel({ isSold, status }: Vehicle): string {
  if (isSold) return priorityStrings.title;
  return status === 'ready' ? priorityStrings.markSold : priorityStrings.open;
}

export function VehicleMenuSheet({ vehicle }: { vehicle: Vehicle }) {
  const { canManage } = useVehiclePermissions(vehicle);
  const { completeVehicle, confirmArchiving } = useVehicleClosingActions(vehicle);
  const hasOtherSites = useSettings().sites.length > 1;
  const isArchived = vehicle.status === 'archived';
  const isParked = findCurrentParkingFix(vehicle) !== undefined;
  // The edit form stays reachable in a read-only workspace, where it is disabled under the trial banner.
  const canOpenEditForm = useIsManager() && !isArchived;

  function createSheetItem(
    label: string,
    icon: MenuItem['icon'],
    VehicleSheet: ComponentType<{ vehicle: Vehicle }>,
  ): MenuItem {
    return { label, icon, onPress: () => openSheet(<VehicleSheet vehicle={vehicle} />) };
  }

  return (
    <MenuSheet
      title={formatRegistration(vehicle.registration)}
      subtitle={formatVehicleName(vehicle)}
      items={[
        canManage && createSheetItem(getPriorityLabel(vehicle), 'flag', PrioritySheet),
        canManage && createSheetItem(processStrings.assign, 'process', AssignProcessesSheet),
        canManage && !findOpenHold(vehicle) && createSheetItem(holdStrings.start, 'hold', HoldSheet),
        canManage && hasOtherSites && createSheetItem(strings.move, 'move', MoveVehicleSheet),
        canManage && createSheetItem(vehicleBudgetStrings.set, 'money', BudgetSheet),
        canOpenEditForm && {
          label: strings.editTitle,
          icon: 'edit',
          onPress: () => router.navigate(`/vehicles/${vehicle.id}/edit`),
        },
        !isArchived &&
          isParked && {
            label: findStrings.title,
            icon: 'navigate',
            onPress: () => router.navigate(`/vehicles/${vehicle.id}/find`),
          },
        createSheetItem(strings.preparationRecord, 'document', PrintRecordSheet),
        canManage &&
          vehicle.status !== 'ready' && { label: strings.markComplete, icon: 'check', onPress: completeVehicle },
        canManage && {
          label: strings.archive,
          description: strings.archiveDescription,
          icon: 'archive',
          isDestructive: true,
          onPress: confirmArchiving,
        },
      ]}
    />
  );
}
