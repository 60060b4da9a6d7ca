import { actions, type Job } from '@prepline/domain';
import { AppText, Button, Card, Column, Row } from '@/components/ui';
import { useNeedsRoutingReview } from '@/hooks/jobs/useNeedsRoutingReview';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { routingReviewStrings } from '@/i18n/jobs';
import { getProcessName } from '@/lib/settingNames';
import { openSheet } from '@/stores/sheetStore';
import { MoveJobSheet } from './MoveJobSheet';

export function RoutingReviewCard({ job }: { job: Job }) {
  const { background } = useTheme().tones.warning;
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const processName = getProcessName(useSettings(), job.processId);
  if (!useNeedsRoutingReview(job) || isReadOnly) return null;

  return (
    <Card style={{ backgroundColor: background, borderColor: background }}>
      <Column gap="none">
        <AppText variant="bodyStrong" tone="warning">
          {routingReviewStrings.title}
        </AppText>
        <AppText variant="caption" tone="warning">
          {routingReviewStrings.formatExplanation(processName)}
        </AppText>
      </Column>
      <Row isWrapping>
        <Button
          isFlexible
          size="standard"
          variant="secondary"
          label={routingReviewStrings.move}
          onPress={() => openSheet(<MoveJobSheet job={job} />)}
        />
        <Button
          isFlexible
          size="standard"
          variant="secondary"
          label={routingReviewStrings.confirm}
          onPress={() => submitAction(actions.editJob(job, { needsRoutingReview: false }))}
        />
      </Row>
    </Card>
  );
}
