import { actions, isAdmin } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, ProgressBar, Row, Touchable } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings, useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';
import { setupStrings } from '@/i18n/settingsHome';
import { listSetupSteps } from '@/lib/settings/setupSteps';
import { joinDetails } from '@/lib/text';
import { openSheet } from '@/stores/sheetStore';
import { SetupStepsSheet } from './SetupStepsSheet';

/** One row high, with the steps in a sheet, so that the vehicle list's empty state stays in view. */
export function SetupChecklist() {
  const member = useMember();
  const { isSetupDismissed } = useWorkspace();
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const hasVehicles = useWorkspaceState((state) => state.vehicles.size > 0);
  const steps = listSetupSteps(useSettings(), hasVehicles);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (!isAdmin(member) || isSetupDismissed || isReadOnly || doneCount === steps.length) return null;
  const progressText = setupStrings.formatProgress(doneCount, steps.length);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails(setupStrings.title, progressText)}
        style={styles.summary}
        onPress={() => openSheet(<SetupStepsSheet steps={steps} progressText={progressText} />)}
      >
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="bodyStrong" tone="action">
            {setupStrings.title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {progressText}
          </AppText>
        </Row>
        <ProgressBar label={setupStrings.progressLabel} fraction={doneCount / steps.length} />
      </Touchable>
      <IconButton
        isPlain
        icon="close"
        tone="secondary"
        label={setupStrings.dismiss}
        onPress={() => submitAction(actions.updateWorkspace({ isSetupDismissed: true }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs, paddingRight: 0 },
  summary: { flex: 1, justifyContent: 'center', gap: SPACING.xs, minHeight: TARGET_SIZE.standard },
});
