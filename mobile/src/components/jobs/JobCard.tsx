import { actions, findStartBlocker, isJobOpen } from '@prepline/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Row, Touchable } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING } from '@/constants/theme';
import { useJobTimerActions } from '@/hooks/useJobTimerActions';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobLists';
import { describeStartBlocker, getDisplayState, getJobPath } from '@/lib/jobText';
import { getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatMinutes } from '@/lib/time';
import { formatMakeAndModel } from '@/lib/vehicleText';
import { JobStateBadge } from './JobStateBadge';

export const JobCard = memo(function JobCard({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const { startJob } = useJobTimerActions(vehicle, job);
  const blocker = isJobOpen(job) ? findStartBlocker(member, settings, vehicle, job) : null;
  const startLabel = getDisplayState(vehicle, job) === 'paused' ? jobStrings.resume : jobStrings.start;
  const details = joinDetails(
    formatMakeAndModel(vehicle),
    member.processIds.length !== 1 && getProcessName(settings, job.processId),
    job.labourMinutes > 0 && jobStrings.formatAbout(formatMinutes(job.labourMinutes)),
  );

  return (
    <Card>
      <Row gap="md" isWrapping>
        <Touchable onPress={() => router.navigate(getJobPath(job))} style={styles.summary}>
          <Row isWrapping>
            <NumberPlate registration={vehicle.registration} size="small" />
            <JobStateBadge vehicle={vehicle} job={job} />
          </Row>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {job.title}
          </AppText>
          {details ? (
            <AppText variant="caption" tone="secondary">
              {details}
            </AppText>
          ) : null}
          {blocker && (
            <AppText variant="captionStrong" tone="warning">
              {describeStartBlocker(blocker, vehicle, job, settings)}
            </AppText>
          )}
        </Touchable>
        {isJobOpen(job) && !blocker && (
          <Button
            variant="secondary"
            icon="play"
            label={startLabel}
            accessibilityLabel={`${startLabel}: ${job.title}`}
            onPress={startJob}
          />
        )}
        {blocker === 'approval_required' && job.state === 'planned' && (
          <Button
            variant="secondary"
            label={jobStrings.request}
            accessibilityLabel={`${jobStrings.request}: ${job.title}`}
            onPress={() => submitAction(actions.requestJob(job))}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: SPACING.xs } });
