import type { Vehicle } from '@prepline/domain';
import { Button } from '@/components/ui';
import { useRecallCheck } from '@/hooks/useRecallCheck';
import { recallStrings } from '@/i18n/vehicles';

/** Renders nothing once a recall check has given an answer. */
export function RecallCheckButton({ vehicle }: { vehicle: Vehicle }) {
  const { mutate, isPending } = useRecallCheck(vehicle);
  if (vehicle.recallStatus !== null && vehicle.recallStatus !== 'unavailable') return null;
  return (
    <Button
      size="standard"
      variant="secondary"
      icon="retry"
      label={recallStrings.check}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
