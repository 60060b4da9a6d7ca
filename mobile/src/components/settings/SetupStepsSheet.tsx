import { router } from 'expo-router';
import { ListGroup, ListRow, Sheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common';
import { setupStrings } from '@/i18n/settingsHome';
import type { SetupStep } from '@/lib/settings/setupSteps';
import { closeSheet } from '@/stores/sheetStore';

function SetupStepRow({ step }: { step: SetupStep }) {
  const { title, subtitle } = setupStrings.steps[step.id];

  function openStep(): void {
    closeSheet();
    router.navigate(step.path);
  }
  if (step.isDone)
    return <ListRow icon="success" tone="success" title={title} subtitle={commonStrings.done} onPress={openStep} />;
  return <ListRow icon={step.icon} title={title} subtitle={subtitle} onPress={openStep} />;
}

export function SetupStepsSheet({ steps, progressText }: { steps: readonly SetupStep[]; progressText: string }) {
  return (
    <Sheet title={setupStrings.title} subtitle={progressText}>
      <ListGroup>
        {steps.map((step) => (
          <SetupStepRow key={step.id} step={step} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
