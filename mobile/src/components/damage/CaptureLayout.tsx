import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { captureStrings } from '@/i18n/damage';

/** Taller instructions, as with large text, go below the controls so that the capture button stays in view. */
const MAX_LEADING_HINT_HEIGHT = 170;

/** A mode's instructions, with its controls spread over the remaining height. */
export function CaptureLayout({ mode, children }: { mode: keyof typeof captureStrings.modes; children: ReactNode }) {
  const { title, hint } = captureStrings.modes[mode];
  const isShortWindow = useIsShortWindow();
  const [hintHeight, setHintHeight] = useState(0);
  return (
    <Column style={[styles.container, hintHeight > MAX_LEADING_HINT_HEIGHT && styles.reversed]}>
      <Card>
        <Column gap="xs" onLayout={(event) => setHintHeight(event.nativeEvent.layout.height)}>
          {!isShortWindow && <AppText variant="subheading">{title}</AppText>}
          <AppText variant={isShortWindow ? 'caption' : 'body'} tone="secondary">
            {hint}
          </AppText>
        </Column>
      </Card>
      <Column gap="sm" style={styles.controls}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  reversed: { flexDirection: 'column-reverse' },
  controls: { flexGrow: 1, justifyContent: 'space-evenly' },
});
