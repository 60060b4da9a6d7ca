import type { DamageItem, Vehicle } from '@prepline/domain';
import { AddPhotoButton } from '@/components/damage/AddPhotoButton';
import { DamageEvidence } from '@/components/damage/DamageEvidence';
import { DamageLocationCard } from '@/components/damage/DamageLocationCard';
import { DamageReporter } from '@/components/damage/DamageReporter';
import { JobRow } from '@/components/jobs/JobRow';
import { ListGroup, Row } from '@/components/ui';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { useDamageMedia } from '@/hooks/sync/useMediaQueue';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { damageStrings } from '@/i18n/damage';
import { findDamageJob } from '@/lib/damage/damageItems';

export function ConfirmedDamageScreen({
  vehicle,
  item,
  isEditable,
}: {
  vehicle: Vehicle;
  item: DamageItem;
  isEditable: boolean;
}) {
  const refresh = usePullToRefresh();
  const { photos } = useDamageMedia(vehicle, item);
  const job = findDamageJob(vehicle, item);
  return (
    <VehicleScreenFrame
      vehicle={vehicle}
      title={damageStrings.title}
      refresh={refresh}
      footer={
        isEditable &&
        photos.length === 0 && (
          <Row>
            <AddPhotoButton vehicle={vehicle} item={item} />
          </Row>
        )
      }
    >
      <DamageEvidence vehicle={vehicle} item={item} isEditable={isEditable} />
      <DamageLocationCard vehicle={vehicle} item={item} />
      <ListGroup title={damageStrings.repairJob}>{job && <JobRow vehicle={vehicle} job={job} />}</ListGroup>
      <DamageReporter item={item} />
    </VehicleScreenFrame>
  );
}
