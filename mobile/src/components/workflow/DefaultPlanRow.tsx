import { actions, type PrepPlan } from '@prepline/domain';
import { ListRow, OptionSheet } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { prepPlanSettingStrings } from '@/i18n/workflow';
import { openSheet } from '@/stores/sheetStore';

export function DefaultPlanRow({ plans }: { plans: readonly PrepPlan[] }) {
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const { defaultPrepPlanId } = useWorkspace();
  const options = [
    { value: null, label: prepPlanSettingStrings.noDefault },
    ...plans.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function choosePlan(): void {
    openSheet(
      <OptionSheet
        title={prepPlanSettingStrings.defaultPlan}
        options={options}
        value={defaultPrepPlanId}
        onSelect={(planId) => submitAction(actions.updateWorkspace({ defaultPrepPlanId: planId }))}
      />,
    );
  }

  return (
    <ListRow
      title={prepPlanSettingStrings.defaultPlan}
      subtitle={prepPlanSettingStrings.defaultDescription}
      value={options.find(({ value }) => value === defaultPrepPlanId)?.label}
      onPress={isReadOnly ? undefined : choosePlan}
    />
  );
}
