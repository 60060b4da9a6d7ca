import { findStartBlocker, isJobOpen } from '@prepline/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ParkingLink } from '@/components/parking/ParkingLink';
import { AppText, Badge, Card, Column, Row, Touchable } from '@/components/ui';
import { HoldBadge } from '@/components/vehicles/HoldBadge';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING } from '@/constants/theme';
import { useNow, useToday } from '@/hooks/useNow';
import { useMember, useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { testResultStrings } from '@/i18n/jobs';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { describeLabourTime, describeStartBlocker } from '@/lib/jobs/jobText';
import { listOpenRepairs } from '@/lib/jobs/retests';
import { getMemberName, getProcessName } from '@/lib/settingNames';
import { capitaliseFirst, joinDetails } from '@/lib/text';
import { describePriority } from '@/lib/vehicles/vehicleBadges';
import { formatVehicleAppearance } from '@/lib/parking/parkingText';
import { JobCardButton } from './JobCardButton';
import { JobStateBadge } from './JobStateBadge';
import { RoutingReviewBadge } from './RoutingReviewBadge';

function DetailText({ text, isWarning }: { text: string; isWarning?: boolean }) {
  if (text === '') return null;
  return (
    <AppText
      variant={isWarning ? 'captionStrong' : 'caption'}
      tone={isWarning ? 'warning' : 'secondary'}
      numberOfLines={4}
    >
      {text}
    </AppText>
  );
}

export const JobCard = memo(function JobCard({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const settings = useSettings();
  const priority = describePriority(vehicle, useWorkspace(), useToday());
  const now = useNow(null);
  const isOpen = isJobOpen(job);
  const blocker = isOpen && findStartBlocker(member, settings, vehicle, job);
  // Start implies approval, so the badge is news only to the member who was waiting for the decision.
  const isOwnDecidedRequest = job.requestedBy === member.uid && job.decidedBy !== null && job.decidedBy !== member.uid;
  const details = joinDetails(
    isOpen && vehicle.keyTag !== null && vehicleFieldStrings.formatKeyTag(vehicle.keyTag),
    member.processIds.length !== 1 && getProcessName(settings, job.processId),
    isOpen && describeLabourTime(vehicle, job, now),
    job.assigneeUid !== null && job.assigneeUid !== member.uid && getMemberName(settings, job.assigneeUid),
  );
  const repairTitles = listOpenRepairs(vehicle, job)
    .map(({ title }) => title)
    .join(', ');
  const reworkReason = job.sourceJobId !== null && job.note;

  return (
    <Card style={styles.card}>
      <Row gap="md" isWrapping>
        <Column gap="none" style={styles.content}>
          <Touchable onPress={() => router.navigate(getJobPath(job))} style={styles.summary}>
            <Row gap="xs" isWrapping>
              <NumberPlate registration={vehicle.registration} size="small" />
              {(job.state !== 'approved' || isOwnDecidedRequest) && <JobStateBadge vehicle={vehicle} job={job} />}
              {isOpen && priority.tone !== 'neutral' && <Badge {...priority} />}
              {isOpen && <HoldBadge vehicle={vehicle} />}
              <RoutingReviewBadge job={job} />
            </Row>
            <Column gap="none">
              <AppText variant="bodyStrong" numberOfLines={3}>
                {job.title}
              </AppText>
              <DetailText text={formatVehicleAppearance(vehicle)} />
              <DetailText text={capitaliseFirst(details)} />
              {reworkReason ? <DetailText isWarning text={reworkReason} /> : null}
              {repairTitles ? <DetailText isWarning text={testResultStrings.formatRepairFirst(repairTitles)} /> : null}
              {blocker && <DetailText isWarning text={describeStartBlocker(blocker, vehicle, job, settings)} />}
            </Column>
          </Touchable>
          <ParkingLink vehicle={vehicle} style={styles.parking} />
        </Column>
        <JobCardButton vehicle={vehicle} job={job} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // Takes nearly all spare width, so the button grows only when it wraps to its own line.
  content: { flexGrow: 100, flexBasis: '58%' },
  summary: { gap: SPACING.xs + 2 },
  // The link's touch target is taller than its text, so it extends into the card's padding.
  parking: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
