import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';
import { FieldPair } from '@/components/ui/FieldPair';

it.each([
  [1, 'row'],
  [2, undefined],
])('at font scale %d has flexDirection %s', (fontScale, expected) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 1, fontScale } });

  render(
    <FieldPair>
      <View />
      <View />
    </FieldPair>,
  );

  expect(StyleSheet.flatten(screen.toJSON().props.style).flexDirection).toBe(expected);
});
