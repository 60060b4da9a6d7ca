import {
  actions,
  findVehicleProcess,
  getDefaultAssignMode,
  listAvailableProcesses,
  type AssignMode,
  type Process,
  type Vehicle,
} from '@prepline/domain';
import { useState } from 'react';
import {
  AppText,
  Button,
  Chip,
  ChoiceRow,
  ColourDot,
  Field,
  ListGroup,
  Row,
  SegmentedControl,
  Sheet,
} from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { checkInStrings, processStrings } from '@/i18n/vehicles';
import { joinDetails } from '@/lib/text';
import { toggleItem } from '@/lib/toggleItem';
import { listRemainingPlans } from '@/lib/vehicles/vehiclePlans';
import { closeSheet } from '@/stores/sheetStore';

const MODE_SEGMENTS = (['active', 'pending'] as const).map((value) => ({ value, label: processStrings.modes[value] }));

export function AssignProcessesSheet({ vehicle }: { vehicle: Vehicle }) {
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [chosenMode, setChosenMode] = useState<AssignMode>();
  const mode = chosenMode ?? getDefaultAssignMode(vehicle, selectedIds.length);
  const plans = listRemainingPlans(settings, vehicle);

  function describeProcess(process: Process): string {
    const state = findVehicleProcess(vehicle, process.id)?.state;
    if (state) return state === 'done' ? processStrings.repeat : processStrings.alreadyAssigned;
    const titles = settings.jobTemplates
      .filter((template) => template.processId === process.id)
      .map((template) => template.title);
    return joinDetails(titles.join(', '), process.requiresApproval && processStrings.needsApproval);
  }

  function selectPlan(processIds: string[]): void {
    setSelectedIds(processIds);
    setChosenMode('pending');
  }

  function assignSelection(): void {
    closeSheet();
    void submitAction(actions.assignProcesses(vehicle.id, selectedIds, mode));
  }

  const footer = (
    <>
      <SegmentedControl segments={MODE_SEGMENTS} value={mode} onChange={setChosenMode} />
      <AppText variant="caption" tone="secondary" isCentred>
        {processStrings.modeHints[mode]}
      </AppText>
      <Button
        label={processStrings.formatAssign(selectedIds.length)}
        isDisabled={selectedIds.length === 0}
        onPress={assignSelection}
      />
    </>
  );

  return (
    <Sheet title={processStrings.assign} footer={footer}>
      {plans.length > 0 && (
        <Field label={checkInStrings.prepPlan}>
          <Row isWrapping>
            {plans.map((plan) => (
              <Chip key={plan.id} kind="button" label={plan.name} onPress={() => selectPlan(plan.processIds)} />
            ))}
          </Row>
        </Field>
      )}
      <ListGroup>
        {listAvailableProcesses(settings).map((process) => {
          const isUnfinished = (findVehicleProcess(vehicle, process.id)?.state ?? 'done') !== 'done';
          return (
            <ChoiceRow
              key={process.id}
              kind="checkbox"
              title={process.name}
              subtitle={describeProcess(process)}
              trailing={<ColourDot colour={process.colour} size={14} />}
              isSelected={isUnfinished || selectedIds.includes(process.id)}
              isDisabled={isUnfinished}
              onPress={() => setSelectedIds(toggleItem(selectedIds, process.id))}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
