import { findStartBlocker, isJobOpen } from '@prepline/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ParkingLink } from '@/components/parking/ParkingLink';
import { AppText, Badge, Card, Column, Row, Touchable } from '@/components/ui';
import { HoldBadge } from '@/components/vehicles/HoldBadge';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useMember, useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { describeStartBlocker } from '@/lib/jobs/jobText';
import { getMemberName, getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatMinutes } from '@/lib/time';
import { describePriority } from '@/lib/vehicles/vehicleBadges';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import { JobCardButton } from './JobCardButton';
import { JobStateBadge } from './JobStateBadge';
import { RoutingReviewBadge } from './RoutingReviewBadge';

export const JobCard = memo(function JobCard({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const settings = useSettings();
  const priority = describePriority(vehicle, useWorkspace(), useToday());
  const isOpen = isJobOpen(job);
  const blocker = isOpen && findStartBlocker(member, settings, vehicle, job);
  // Start implies approval, so the badge is news only to the member who was waiting for the decision.
  const isOwnDecidedRequest = job.requestedBy === member.uid && job.decidedBy !== null && job.decidedBy !== member.uid;
  const details = joinDetails(
    formatMakeAndModel(vehicle),
    member.processIds.length !== 1 && getProcessName(settings, job.processId),
    isOpen && job.labourMinutes > 0 && jobStrings.formatAbout(formatMinutes(job.labourMinutes)),
    job.assigneeUid !== null && job.assigneeUid !== member.uid && getMemberName(settings, job.assigneeUid),
  );

  return (
    <Card>
      <Row isWrapping justify="flex-end">
        <Touchable onPress={() => router.navigate(getJobPath(job))} style={styles.summary}>
          <Row>
            <NumberPlate registration={vehicle.registration} size="small" />
          </Row>
          <Column gap="none">
            <AppText variant="bodyStrong" numberOfLines={3}>
              {job.title}
            </AppText>
            {details ? (
              <AppText variant="caption" tone="secondary">
                {details}
              </AppText>
            ) : null}
          </Column>
          <Row gap="xs" isWrapping>
            {(job.state !== 'approved' || isOwnDecidedRequest) && <JobStateBadge vehicle={vehicle} job={job} />}
            {isOpen && priority.tone !== 'neutral' && <Badge {...priority} />}
            {isOpen && <HoldBadge vehicle={vehicle} />}
            <RoutingReviewBadge job={job} />
          </Row>
          {blocker && (
            <AppText variant="captionStrong" tone="warning">
              {describeStartBlocker(blocker, vehicle, job, settings)}
            </AppText>
          )}
        </Touchable>
        <Column gap="xs" style={styles.controls}>
          <Row style={styles.parking}>
            <ParkingLink vehicle={vehicle} />
          </Row>
          <Column style={styles.button}>
            <JobCardButton vehicle={vehicle} job={job} />
          </Column>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexBasis: '56%', gap: SPACING.xs + 2 },
  controls: { alignSelf: 'stretch', alignItems: 'flex-end' },
  button: { flexGrow: 1, justifyContent: 'center' },
  // Lines the link's text up with the plate; its touch target is taller than both.
  parking: { marginTop: -SPACING.md, maxWidth: 150 },
});
