import { StyleSheet, Text, View } from 'react-native';
import { PLATE } from '@/constants/theme';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

const FONT_SIZES = { small: 17, medium: 20, large: 26 };

export function NumberPlate({
  registration,
  size = 'medium',
}: {
  registration: string;
  size?: keyof typeof FONT_SIZES;
}) {
  const fontSize = FONT_SIZES[size];
  return (
    <View style={styles.plate}>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.text, { fontSize, lineHeight: fontSize + 5 }]}>
        {formatRegistration(registration)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: 8,
    paddingBottom: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: PLATE.text,
    backgroundColor: PLATE.background,
  },
  text: { fontFamily: PLATE.fontFamily, color: PLATE.text, letterSpacing: 0.8 },
});
