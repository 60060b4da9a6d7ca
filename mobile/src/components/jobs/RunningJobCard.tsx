import { sumWorkedMs } from '@prepline/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ParkingLink } from '@/components/parking/ParkingLink';
import { AppText, Button, Card, Column, Icon, ProgressBar, Row, Touchable } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useJobTimerActions } from '@/hooks/jobs/useJobTimerActions';
import { useIsReadOnly, useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { listJobTimeEntries } from '@/lib/jobs/jobTimers';
import { formatVehicleAppearance } from '@/lib/parking/parkingText';
import { formatElapsedParts, formatMinutes } from '@/lib/time';

function LiveTimer({ vehicle, job }: VehicleJob) {
  const theme = useTheme();
  const workedMs = sumWorkedMs(listJobTimeEntries(vehicle, job), useNow(1000));
  const [minutes, seconds] = formatElapsedParts(workedMs);
  const hasAllowance = job.labourMinutes > 0;
  return (
    <Column gap="sm">
      <Row align="baseline" isWrapping>
        <AppText variant="display" tone="onFill" role="timer">
          {minutes}
          <AppText variant="heading" tone="onFill">{` ${seconds}`}</AppText>
        </AppText>
        {hasAllowance && (
          <AppText tone="onFill">{jobStrings.formatAllowance(formatMinutes(job.labourMinutes))}</AppText>
        )}
      </Row>
      {hasAllowance && (
        <ProgressBar
          label={jobStrings.labourTime}
          fraction={workedMs / millisecondsInMinute / job.labourMinutes}
          colour={theme.onFill}
          trackColour={theme.actionFillDeep}
        />
      )}
    </Column>
  );
}

export function RunningJobCard({ vehicle, job, isInert }: VehicleJob & { isInert: boolean }) {
  const theme = useTheme();
  const isReadOnly = useIsReadOnly();
  const { pauseJob, completeJob } = useJobTimerActions(vehicle, job);
  const appearance = formatVehicleAppearance(vehicle);
  return (
    <Card style={[styles.card, { backgroundColor: theme.actionFill, borderColor: theme.actionFill }]}>
      <Column gap="none">
        <Row justify="space-between">
          <Touchable onPress={() => router.navigate(`/vehicles/${vehicle.id}`)} style={styles.vehicleLink}>
            <NumberPlate registration={vehicle.registration} />
          </Touchable>
          <ParkingLink vehicle={vehicle} isOnFill />
        </Row>
        <Touchable onPress={() => router.navigate(getJobPath(job))} style={styles.jobLink}>
          <Row>
            <AppText variant="subheading" tone="onFill" numberOfLines={3}>
              {job.title}
            </AppText>
            <Icon name="forward" size={16} tone="onFill" />
          </Row>
          {appearance ? (
            <AppText variant="caption" tone="onFill" numberOfLines={2}>
              {appearance}
            </AppText>
          ) : null}
        </Touchable>
        <LiveTimer vehicle={vehicle} job={job} />
      </Column>
      <Row isWrapping>
        <Button
          isFlexible
          variant="onFillSecondary"
          icon="pause"
          label={jobStrings.pause}
          isInert={isInert}
          onPress={pauseJob}
        />
        {!isReadOnly && (
          <Button
            isFlexible
            variant="onFill"
            icon="check"
            label={jobStrings.complete}
            isInert={isInert}
            onPress={completeJob}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  vehicleLink: { justifyContent: 'center', minHeight: TARGET_SIZE.standard },
  jobLink: { justifyContent: 'center', minHeight: TARGET_SIZE.standard },
});
