import { router } from 'expo-router';
import { Fragment } from 'react';
import { Button, Divider } from '@/components/ui';
import { holdStrings } from '@/i18n/holds';
import { boardStrings } from '@/i18n/jobs';
import type { HeldVehicle } from '@/lib/jobs/jobBoard';
import { BoardGroupCard } from './BoardGroupCard';
import { HeldVehicleRow } from './HeldVehicleRow';

const MAX_ROW_COUNT = 3;

export function BoardHoldsCard({ heldVehicles }: { heldVehicles: readonly HeldVehicle[] }) {
  return (
    <BoardGroupCard icon="hold" tone="warning" title={holdStrings.onHold} vehicleCount={heldVehicles.length}>
      {heldVehicles.slice(0, MAX_ROW_COUNT).map((heldVehicle, index) => (
        <Fragment key={heldVehicle.vehicle.id}>
          {index > 0 && <Divider />}
          <HeldVehicleRow {...heldVehicle} />
        </Fragment>
      ))}
      {heldVehicles.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          size="standard"
          label={boardStrings.formatAllHolds(heldVehicles.length)}
          onPress={() => router.navigate('/holds')}
        />
      )}
    </BoardGroupCard>
  );
}
