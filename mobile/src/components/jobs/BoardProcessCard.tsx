import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, ColourDot, Column, Divider, Icon, Row, type TextTone } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import type { IconName } from '@/constants/icons';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { boardStrings, jobStrings } from '@/i18n/jobs';
import type { ProcessSummary } from '@/lib/jobs/jobBoard';
import { hasFlaggedTimer } from '@/lib/jobs/jobTimers';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatAge } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { OverflowCount } from './OverflowCount';

const MAX_TIMER_COUNT = 4;

function FactRow({ icon, tone, title, detail }: { icon: IconName; tone: TextTone; title?: string; detail: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" tone="secondary" isFlexible numberOfLines={2}>
        {title ? <AppText variant="captionStrong">{`${title} · `}</AppText> : null}
        {detail}
      </AppText>
    </Row>
  );
}

function TimerRow({ uid, vehicle, job }: ProcessSummary['timers'][number]) {
  const isFlagged = hasFlaggedTimer(vehicle, uid, useNow());
  return (
    <FactRow
      icon={isFlagged ? 'flag' : 'play'}
      tone={isFlagged ? 'warning' : 'action'}
      title={getMemberName(useSettings(), uid)}
      detail={joinDetails(
        formatRegistration(vehicle.registration),
        isFlagged ? jobStrings.timerLeftRunning : job.title,
      )}
    />
  );
}

export function BoardProcessCard({ summary, maxPlateCount }: { summary: ProcessSummary; maxPlateCount: number }) {
  const now = useNow();
  const { process, queues, oldest, timers, heldCount, requestedCount, routingReviewCount } = summary;

  return (
    <Card style={styles.card} onPress={() => router.navigate(`/processes/${process.id}`)}>
      <Row>
        <ColourDot colour={process.colour} size={14} />
        <AppText variant="subheading" isFlexible numberOfLines={2}>
          {process.name}
        </AppText>
        <AppText variant="bodyStrong" tone={oldest ? 'primary' : 'secondary'} style={styles.count}>
          {boardStrings.formatCarCount(queues.active.length)}
        </AppText>
        <Icon name="forward" size={18} tone="secondary" />
      </Row>
      {queues.active.length > 0 && (
        <Row isWrapping>
          {queues.active.slice(0, maxPlateCount).map(({ id, registration }) => (
            <NumberPlate key={id} registration={registration} size="small" />
          ))}
          <OverflowCount count={queues.active.length - maxPlateCount} />
        </Row>
      )}
      {queues.pending.length + heldCount + requestedCount + routingReviewCount > 0 && (
        <Row gap="xs" isWrapping>
          {queues.pending.length > 0 && (
            <Badge icon="waiting" label={boardStrings.formatQueued(queues.pending.length)} />
          )}
          {requestedCount > 0 && (
            <Badge tone="action" icon="approvals" label={boardStrings.formatToApprove(requestedCount)} />
          )}
          {heldCount > 0 && <Badge tone="warning" icon="hold" label={boardStrings.formatHeld(heldCount)} />}
          {routingReviewCount > 0 && (
            <Badge tone="warning" icon="routing" label={boardStrings.formatToReview(routingReviewCount)} />
          )}
        </Row>
      )}
      {oldest && (
        <Column gap="sm" style={styles.footer}>
          <Divider />
          <FactRow
            icon="clock"
            tone="secondary"
            title={boardStrings.formatOldest(formatRegistration(oldest.vehicle.registration))}
            detail={formatAge(oldest.startedAt, now)}
          />
          {timers.length === 0 && <FactRow icon="person" tone="secondary" detail={boardStrings.nobodyWorking} />}
          {timers.slice(0, MAX_TIMER_COUNT).map((timer) => (
            <TimerRow key={timer.uid} {...timer} />
          ))}
          <OverflowCount count={timers.length - MAX_TIMER_COUNT} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, count: { flexShrink: 0 }, footer: { marginTop: 'auto' } });
