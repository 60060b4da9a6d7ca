import type { Vehicle } from '@prepline/domain';
import { Column } from '@/components/ui';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { boardStrings } from '@/i18n/jobs';
import { BoardGroupCard } from './BoardGroupCard';
import { OverflowCount } from './OverflowCount';

const MAX_ROW_COUNT = 3;

/** The most urgent of the vehicles that have no process, and so appear on no other card. */
export function BoardUnassignedCard({ vehicles }: { vehicles: readonly Vehicle[] }) {
  return (
    <BoardGroupCard icon="process" tone="secondary" title={boardStrings.unassigned} vehicleCount={vehicles.length}>
      <Column gap="none">
        {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
          <VehicleLink key={vehicle.id} vehicle={vehicle} />
        ))}
        <OverflowCount count={vehicles.length - MAX_ROW_COUNT} />
      </Column>
    </BoardGroupCard>
  );
}
