import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

/** Also serves the error, permission and not-available states. */
export function EmptyState({ icon, title, message, tone = 'action', children }: EmptyStateProps) {
  const theme = useTheme();
  return (
    <Column gap="sm" style={styles.container}>
      <View style={[styles.iconTile, { backgroundColor: theme.tones[tone].background }]}>
        <Icon name={icon} size={34} tone={tone} />
      </View>
      <AppText variant="subheading" role="heading" isCentred>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" isCentred>
          {message}
        </AppText>
      ) : null}
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  iconTile: {
    width: 72,
    height: 72,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
  },
  actions: { alignSelf: 'stretch', marginTop: SPACING.md },
});
