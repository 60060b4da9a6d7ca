import { findNextProcess, listProcessSteps, type Vehicle } from '@prepline/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processStrings } from '@/i18n/vehicles';
import { openSheet } from '@/stores/sheetStore';
import { ProcessMenuSheet } from './ProcessMenuSheet';

const STATE_ICONS = { done: 'check', active: 'play', pending: 'waiting' } as const;

export function ProcessTrack({ vehicle, isEditable }: { vehicle: Vehicle; isEditable: boolean }) {
  const theme = useTheme();
  const settings = useSettings();
  const nextProcess = findNextProcess(vehicle, settings);

  return (
    <Card style={styles.card}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.track}>
        {listProcessSteps(vehicle, settings).map(({ process, assignment: { state } }) => {
          const stateLabel = process === nextProcess ? processStrings.next : processStrings.states[state];
          const backgroundColor = { done: theme.successFill, active: process.colour, pending: theme.borderStrong }[
            state
          ];
          return (
            <Touchable
              key={process.id}
              aria-label={`${process.name}: ${stateLabel}`}
              disabled={!isEditable}
              onPress={() => openSheet(<ProcessMenuSheet vehicle={vehicle} process={process} />)}
              style={styles.step}
            >
              <View style={[styles.marker, { backgroundColor }]}>
                <Icon name={STATE_ICONS[state]} size={18} tone={state === 'pending' ? 'neutral' : 'onFill'} />
              </View>
              <AppText variant="micro" isCentred numberOfLines={1}>
                {process.name}
              </AppText>
              <AppText variant="micro" tone="secondary">
                {stateLabel}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  track: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  step: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 56,
    maxWidth: 180,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  marker: {
    width: 34,
    height: 34,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
