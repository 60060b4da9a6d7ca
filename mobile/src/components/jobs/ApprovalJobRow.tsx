import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { JobDamageThumbnail } from '@/components/damage/JobDamageThumbnail';
import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { formatJobEstimate } from '@/lib/jobs/jobText';
import { getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatAge } from '@/lib/time';
import { RoutingReviewBadge } from './RoutingReviewBadge';

const CHECKBOX_SIZE = 28;

interface ApprovalJobRowProps extends VehicleJob {
  isSelected: boolean;
  /** Adds a checkbox beside the link to the job. */
  onToggle?: () => void;
}

export function ApprovalJobRow({ vehicle, job, isSelected, onToggle }: ApprovalJobRowProps) {
  const now = useNow();
  const details = joinDetails(
    getProcessName(useSettings(), job.processId),
    job.requestedAt && approvalStrings.formatWaiting(formatAge(job.requestedAt, now)),
  );

  return (
    <Row gap="none" align="stretch">
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-label={job.title}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkboxSelected' : 'checkbox'}
            size={CHECKBOX_SIZE}
            tone={isSelected ? 'action' : 'secondary'}
          />
        </Touchable>
      )}
      <Touchable onPress={() => router.navigate(getJobPath(job))} style={styles.link}>
        <JobDamageThumbnail vehicle={vehicle} job={job} />
        <Column gap="none" isFlexible>
          <Row isWrapping gap="none" align="baseline" style={styles.heading}>
            <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
              {job.title}
            </AppText>
            <AppText variant="bodyStrong" tone={job.isPriceMissing ? 'warning' : 'primary'}>
              {formatJobEstimate(job)}
            </AppText>
          </Row>
          <AppText variant="caption" tone="secondary">
            {details}
          </AppText>
          <Row>
            <RoutingReviewBadge job={job} />
          </Row>
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: TARGET_SIZE.standard, justifyContent: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.primary,
    paddingVertical: SPACING.sm,
  },
  heading: { columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 0, flexBasis: '62%' },
});
