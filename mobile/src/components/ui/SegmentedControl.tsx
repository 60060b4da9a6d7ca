import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { ChoiceTouchable } from './ChoiceTouchable';
import { Icon } from './Icon';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ segments, value, onChange }: SegmentedControlProps<Value>) {
  const theme = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const tone = isSelected ? 'onFill' : 'secondary';
        return (
          <ChoiceTouchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={segment.label}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && { backgroundColor: theme.actionFill }]}
          >
            {segment.icon && <Icon name={segment.icon} size={16} tone={tone} />}
            <AppText variant="label" tone={tone} isCentred>
              {segment.label}
            </AppText>
          </ChoiceTouchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: RADIUS.control + 2, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: TARGET_SIZE.standard,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 1,
  },
});
