import { getDueDate, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Button, DetailRow, ListGroup, Row } from '@/components/ui';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import {
  priorityStrings,
  recallStrings,
  vehicleDetailStrings,
  vehicleFieldStrings as labels,
  vehicleStrings,
} from '@/i18n/vehicles';
import { getSiteName } from '@/lib/settingNames';
import { formatDate, formatDateTime } from '@/lib/time';
import { describeRecall } from '@/lib/vehicles/vehicleBadges';
import { formatRecordText } from '@/lib/vehicles/vehicleText';
import { RepeatLookupButton } from './RepeatLookupButton';

type Detail = [label: string, value: string | null | undefined];

const { sections } = vehicleDetailStrings;

/** Omits the details that have no value. */
function DetailGroup({ title, details }: { title: string; details: Detail[] }) {
  return (
    <ListGroup title={title}>
      {details.map(([label, value]) => (value ? <DetailRow key={label} label={label} value={value} /> : null))}
    </ListGroup>
  );
}

export function VehicleDetailsTab({ vehicle }: { vehicle: Vehicle }) {
  const workspace = useWorkspace();
  const { canManage } = useVehiclePermissions(vehicle);
  const { timeZone } = workspace;
  const formatMileage = (mileage: number | null) => (mileage === null ? null : labels.formatMileage(mileage));
  const descriptionDetails: Detail[] = [
    [labels.make, formatRecordText(vehicle.make)],
    [labels.model, formatRecordText(vehicle.model)],
    [labels.year, vehicle.year?.toString()],
    [labels.colour, formatRecordText(vehicle.colour)],
    [labels.fuelType, formatRecordText(vehicle.fuelType)],
    [labels.mileage, formatMileage(vehicle.mileage)],
    [labels.vin, vehicle.vin],
  ];
  const testDetails: Detail[] = [
    [labels.testExpiry, vehicle.testExpiry && formatDate(vehicle.testExpiry)],
    [labels.testStatus, vehicle.testStatus && labels.testStatuses[vehicle.testStatus]],
    [labels.lastTestMileage, formatMileage(vehicle.lastTestMileage)],
    [recallStrings.title, describeRecall(vehicle.recallStatus, vehicle.isRecallResolved).label],
  ];
  const stockDetails: Detail[] = [
    [vehicleStrings.site, getSiteName(useSettings(), vehicle.siteId)],
    [labels.stockNo, vehicle.stockNo],
    [labels.keyTag, vehicle.keyTag],
    [labels.checkedInAt, formatDateTime(vehicle.checkedInAt, timeZone)],
    [priorityStrings.dueDate, formatDate(getDueDate(vehicle, workspace))],
    [labels.completedAt, vehicle.completedAt && formatDateTime(vehicle.completedAt, timeZone)],
  ];
  return (
    <>
      {canManage && (
        <Row isWrapping>
          <Button
            isFlexible
            size="standard"
            variant="secondary"
            icon="edit"
            label={commonStrings.edit}
            onPress={() => router.navigate(`/vehicles/${vehicle.id}/edit`)}
          />
          <RepeatLookupButton vehicle={vehicle} />
        </Row>
      )}
      <DetailGroup title={sections.description} details={descriptionDetails} />
      <DetailGroup title={sections.test} details={testDetails} />
      <DetailGroup title={sections.stock} details={stockDetails} />
    </>
  );
}
