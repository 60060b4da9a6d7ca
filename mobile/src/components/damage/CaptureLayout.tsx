import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, Column } from '@/components/ui';
import { captureStrings } from '@/i18n/damage';

const SHORT_WINDOW_HEIGHT = 720;

/** On a short window everything shrinks, so that the capture button needs no scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

/** A mode's instructions, with its controls spread over the remaining height. */
export function CaptureLayout({ mode, children }: { mode: keyof typeof captureStrings.modes; children: ReactNode }) {
  const { title, hint } = captureStrings.modes[mode];
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <Card>
        <Column gap="xs">
          {!isShortWindow && <AppText variant="subheading">{title}</AppText>}
          <AppText variant={isShortWindow ? 'caption' : 'body'} tone="secondary">
            {hint}
          </AppText>
        </Column>
      </Card>
      <Column gap="sm" style={styles.controls}>
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ controls: { flexGrow: 1, justifyContent: 'space-evenly' } });
