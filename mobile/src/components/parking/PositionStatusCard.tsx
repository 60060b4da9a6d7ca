import { ActivityIndicator, StyleSheet } from 'react-native';
import { EventIcon } from '@/components/activity/EventIcon';
import { AppText, Button, Card, Column, Row } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { LocationProblem, Position } from '@/hooks/parking/usePosition';
import { useTheme } from '@/hooks/useTheme';
import { locationStrings } from '@/i18n/parking';

const PROBLEM_ICONS: Record<LocationProblem, IconName> = {
  undetermined: 'navigate',
  denied: 'lock',
  services_off: 'cancelled',
  approximate: 'locate',
  timed_out: 'warning',
};

interface PositionStatusCardProps {
  position: Position;
  /** Takes the space of the map that will replace it, so that the controls below do not move. */
  isExpanded?: boolean;
}

/** Why there is no fix yet, with the action that resolves it. */
export function PositionStatusCard({ position: { problem, resolveProblem }, isExpanded }: PositionStatusCardProps) {
  const theme = useTheme();
  const style = [styles.card, isExpanded && styles.expanded];
  if (problem === null) {
    return (
      <Card style={style}>
        <ActivityIndicator size="large" color={theme.tones.action.text} aria-hidden />
        <AppText variant="bodyStrong" isCentred>
          {locationStrings.searching}
        </AppText>
      </Card>
    );
  }

  const { title, message, action } = locationStrings.problems[problem];
  const Layout = isExpanded ? Column : Row;
  return (
    <Card style={style}>
      <Layout gap="md" style={styles.summary}>
        <EventIcon
          icon={PROBLEM_ICONS[problem]}
          size={isExpanded ? 56 : 44}
          tone={problem === 'undetermined' ? 'action' : 'warning'}
        />
        <Column gap="xs" isFlexible={!isExpanded} aria-live="polite">
          <AppText variant="subheading" role="heading" isCentred={isExpanded}>
            {title}
          </AppText>
          <AppText tone="secondary" isCentred={isExpanded}>
            {message}
          </AppText>
        </Column>
      </Layout>
      <Button label={action} onPress={resolveProblem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 126, justifyContent: 'center' },
  expanded: { flexGrow: 1 },
  summary: { alignItems: 'center' },
});
