import { actions, findVehicleProcess, isJobOpen, type Process, type Vehicle } from '@prepline/domain';
import { AddJobSheet } from '@/components/jobs/AddJobSheet';
import { ConfirmSheet, MenuSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { jobStrings } from '@/i18n/jobs';
import { processStrings } from '@/i18n/vehicles';
import { openSheet } from '@/stores/sheetStore';

export function ProcessMenuSheet({
  vehicle,
  process,
  stateLabel,
}: {
  vehicle: Vehicle;
  process: Process;
  stateLabel: string;
}) {
  const submitAction = useSubmitAction();
  const state = findVehicleProcess(vehicle, process.id)?.state ?? 'pending';
  const jobs = vehicle.jobs.filter((job) => job.processId === process.id);
  const openJobCount = jobs.filter(isJobOpen).length;
  const isRemovable = state !== 'done' && !jobs.some((job) => job.state === 'completed');
  const removeProcess = () => submitAction(actions.unassignProcess(vehicle.id, process.id));

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={processStrings.formatRemoveTitle(process.name)}
        message={processStrings.formatRemoveMessage(openJobCount)}
        confirmLabel={processStrings.remove}
        onConfirm={removeProcess}
      />,
    );
  }

  return (
    <MenuSheet
      title={process.name}
      subtitle={stateLabel}
      items={[
        state === 'pending' && {
          label: processStrings.modes.active,
          icon: 'play',
          onPress: () => submitAction(actions.startProcess(vehicle.id, process.id)),
        },
        !process.archived && {
          label: jobStrings.add,
          icon: 'add',
          onPress: () => openSheet(<AddJobSheet vehicleId={vehicle.id} processId={process.id} />),
        },
        state !== 'done' &&
          openJobCount === 0 && {
            label: processStrings.markDone,
            icon: 'check',
            onPress: () => submitAction(actions.markProcessDone(vehicle.id, process.id)),
          },
        isRemovable && {
          label: processStrings.remove,
          icon: 'delete',
          isDestructive: true,
          onPress: openJobCount > 0 ? confirmRemoval : removeProcess,
        },
      ]}
    />
  );
}
