import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText, type TextTone } from './AppText';
import { ChoiceTouchable } from './ChoiceTouchable';

interface StatTileProps {
  value: string;
  label: string;
  tone?: TextTone;
  /** Makes the tile a filter that can be switched on and off. */
  onPress?: () => void;
  isSelected?: boolean;
}

/** Use inside `<Row align="stretch" isWrapping>`. */
export function StatTile({ value, label, tone, onPress, isSelected = false }: StatTileProps) {
  const theme = useTheme();
  const style = [
    styles.tile,
    isSelected
      ? { backgroundColor: theme.tones.action.background, borderColor: theme.actionFill }
      : { backgroundColor: theme.surface, borderColor: theme.border },
  ];
  const content = (
    <>
      <AppText variant="heading" tone={tone} isCentred>
        {value}
      </AppText>
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} tone={isSelected ? 'action' : 'secondary'} isCentred>
        {label}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <ChoiceTouchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </ChoiceTouchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    // Tiles grow equally from this width, three to a line. Wider content takes more room or wraps the row.
    minWidth: '31%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
