import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { PAINT_COLOURS } from '@/constants/paintColours';
import { LIGHT_THEME, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The tile stays light in the dark theme, so that black and navy cars remain visible. */
export function VehicleThumbnail({ colour }: { colour: string | null }) {
  const theme = useTheme();
  const paintName = Object.keys(PAINT_COLOURS).find((name) => colour?.toLowerCase().includes(name));
  const isOutline = paintName === undefined;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: theme.isDark ? LIGHT_THEME.border : theme.background, borderColor: theme.border },
      ]}
    >
      <Icon
        name={isOutline ? 'vehicle' : 'vehicleSelected'}
        size={30}
        colour={isOutline ? LIGHT_THEME.textSecondary : PAINT_COLOURS[paintName]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
