import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** Centres the state in a screen that has no other content. */
  isCentred?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** Also serves the error, permission and not-available states. */
export function EmptyState({ icon, title, message, tone, isCentred, children }: EmptyStateProps) {
  return (
    <Column gap="sm" style={[styles.container, isCentred && styles.centred]}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText variant="subheading" role="heading" isCentred style={styles.title}>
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
  centred: { marginVertical: 'auto' },
  title: { marginTop: SPACING.sm },
  actions: { alignSelf: 'stretch', marginTop: SPACING.md },
});
