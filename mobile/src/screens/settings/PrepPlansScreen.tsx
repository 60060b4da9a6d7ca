import { listAvailableProcesses, type PrepPlan, type Settings } from '@prepline/domain';
import { AppText, Badge, EmptyState, ListGroup, ListRow } from '@/components/ui';
import { DefaultPlanRow } from '@/components/workflow/DefaultPlanRow';
import { PrepPlanSheet } from '@/components/workflow/PrepPlanSheet';
import { WorkflowScreen } from '@/components/workflow/WorkflowScreen';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { prepPlanSettingStrings } from '@/i18n/workflow';
import { sortByName } from '@/lib/settingNames';
import { openSheet } from '@/stores/sheetStore';

function describePlan(plan: PrepPlan, settings: Settings): string {
  const processes = listAvailableProcesses(settings).filter(({ id }) => plan.processIds.includes(id));
  return processes.map(({ name }) => name).join(', ') || prepPlanSettingStrings.noProcesses;
}

export function PrepPlansScreen() {
  const settings = useSettings();
  const { defaultPrepPlanId } = useWorkspace();
  const plans = sortByName(settings.prepPlans);
  const defaultBadge = <Badge tone="action" icon="check" label={prepPlanSettingStrings.defaultBadge} />;

  return (
    <WorkflowScreen
      title={prepPlanSettingStrings.title}
      addLabel={prepPlanSettingStrings.add}
      addSheet={<PrepPlanSheet />}
    >
      {plans.length === 0 ? (
        <EmptyState
          icon="prepPlan"
          title={prepPlanSettingStrings.emptyTitle}
          message={prepPlanSettingStrings.emptyMessage}
        />
      ) : (
        <>
          <AppText tone="secondary">{prepPlanSettingStrings.introduction}</AppText>
          <ListGroup title={prepPlanSettingStrings.plans}>
            {plans.map((plan) => (
              <ListRow
                key={plan.id}
                icon="prepPlan"
                title={plan.name}
                subtitle={describePlan(plan, settings)}
                badge={plan.id === defaultPrepPlanId && defaultBadge}
                onPress={() => openSheet(<PrepPlanSheet plan={plan} />)}
              />
            ))}
          </ListGroup>
          <ListGroup title={prepPlanSettingStrings.checkIn}>
            <DefaultPlanRow plans={plans} />
          </ListGroup>
        </>
      )}
    </WorkflowScreen>
  );
}
