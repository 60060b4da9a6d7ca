import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, type Theme, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextTone = Tone | 'primary' | 'secondary' | 'onFill';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: TextTone;
  isCentred?: boolean;
  /** Fills the remaining width of a row. */
  isFlexible?: boolean;
  ref?: Ref<Text>;
}

// Large styles are already legible, so they grow less than body text does.
const VARIANT_FONT_SCALE_LIMITS: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  micro: 1.4,
};

export function getTextColour(theme: Theme, tone: TextTone): string {
  if (tone === 'primary') return theme.text;
  if (tone === 'secondary') return theme.textSecondary;
  return tone === 'onFill' ? theme.onFill : theme.tones[tone].text;
}

export function AppText({ variant = 'body', tone = 'primary', isCentred, isFlexible, style, ...props }: AppTextProps) {
  const color = getTextColour(useTheme(), tone);
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        TYPOGRAPHY[variant],
        { color },
        isCentred && styles.centred,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centred: { textAlign: 'center' },
  flexible: { flex: 1 },
});
