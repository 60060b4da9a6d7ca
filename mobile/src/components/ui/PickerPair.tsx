import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Row } from './Stack';

/** Two date, time or select fields side by side, or one above the other when a value would otherwise wrap. */
export function PickerPair({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping align="flex-start" style={styles.pair}>
      {Children.toArray(children).map((field, index) => (
        <View key={index} style={styles.field}>
          {field}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { rowGap: SPACING.md },
  // The flex basis is the value's own width, which `FieldPair` cannot use because a text input has none.
  field: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
