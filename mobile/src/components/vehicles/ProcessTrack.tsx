import { findNextProcess, type ProcessStep, type Vehicle } from '@prepline/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, Icon, Row, Touchable } from '@/components/ui';
import { ChangePulse, useChangeCount } from '@/components/ui/ChangePulse';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processStrings } from '@/i18n/vehicles';
import { listStepsByProgress } from '@/lib/vehicles/listStepsByProgress';
import { openSheet } from '@/stores/sheetStore';
import { ProcessMenuSheet } from './ProcessMenuSheet';

const STATE_ICONS = { done: 'check', active: 'play', pending: 'waiting' } as const;
const WINDOW_WIDTH_PER_STEP = 72;

/** The least width that spreads the steps evenly over rows. Long names and large text make a row wrap sooner. */
function getMinStepWidth(stepCount: number, windowWidth: number): `${number}%` {
  const rowCount = Math.ceil(stepCount / Math.floor(windowWidth / WINDOW_WIDTH_PER_STEP));
  const columnCount = Math.ceil(stepCount / rowCount);
  return `${Math.floor(100 / (columnCount + 1)) + 1}%`;
}

function StepMarker({ step: { process, assignment } }: { step: ProcessStep }) {
  const theme = useTheme();
  const { state } = assignment;
  const changeCount = useChangeCount(state);
  const backgroundColor = { done: theme.successFill, active: process.colour, pending: theme.borderStrong }[state];
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      {changeCount > 0 && <ChangePulse key={changeCount} colour={backgroundColor} />}
      <Icon name={STATE_ICONS[state]} size={18} tone={state === 'pending' ? 'neutral' : 'onFill'} />
    </View>
  );
}

/** Half of the line that leads on from `previousStep`; invisible at either end of the track. */
function Connector({ previousStep }: { previousStep: ProcessStep | undefined }) {
  const theme = useTheme();
  const backgroundColor = previousStep?.assignment.state === 'done' ? theme.successFill : theme.borderStrong;
  return <View style={[styles.connector, previousStep && { backgroundColor }]} />;
}

export function ProcessTrack({ vehicle, isEditable }: { vehicle: Vehicle; isEditable: boolean }) {
  const settings = useSettings();
  const nextProcess = findNextProcess(vehicle, settings);
  const steps = listStepsByProgress(vehicle, settings);
  const minWidth = getMinStepWidth(steps.length, useWindowDimensions().width);

  return (
    <Card style={styles.card}>
      {steps.map((step, index) => {
        const { process, assignment } = step;
        const stateLabel = process === nextProcess ? processStrings.next : processStrings.states[assignment.state];
        return (
          <Touchable
            key={process.id}
            aria-label={`${process.name}: ${stateLabel}`}
            disabled={!isEditable}
            onPress={() => openSheet(<ProcessMenuSheet vehicle={vehicle} process={process} stateLabel={stateLabel} />)}
            style={[styles.step, { minWidth }]}
          >
            <Row gap="xs" style={styles.rail}>
              <Connector previousStep={steps[index - 1]} />
              <StepMarker step={step} />
              <Connector previousStep={index < steps.length - 1 ? step : undefined} />
            </Row>
            <AppText variant="micro" isCentred numberOfLines={2}>
              {process.name}
            </AppText>
            <AppText variant="micro" tone="secondary">
              {stateLabel}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.xs },
  step: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  rail: { alignSelf: 'stretch', marginHorizontal: -SPACING.xs, marginBottom: SPACING.xs },
  connector: { flex: 1, height: 3 },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
