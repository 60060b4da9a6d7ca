import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Theme } from '@/constants/theme';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of a row. */
  isFlexible?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, error, hint, isFlexible, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <AppText variant="captionStrong" tone="secondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="captionStrong" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface ControlState {
  error?: string;
  isFocused?: boolean;
  isDisabled: boolean;
}

export function getControlStyle(theme: Theme, { error, isFocused, isDisabled }: ControlState) {
  // A disabled control loses its fill but is not dimmed, because its value must stay legible.
  if (isDisabled) return [styles.control, { borderColor: theme.border }];
  const idleBorderColour = isFocused ? theme.actionFill : theme.borderStrong;
  return [styles.control, { backgroundColor: theme.surface, borderColor: error ? theme.dangerFill : idleBorderColour }];
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
