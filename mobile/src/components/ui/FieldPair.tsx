import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from './Stack';

/** The least window width, in dp at the default text size, at which half of it shows a whole value. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** Two fields side by side, or one above the other when the text is large. */
export function FieldPair({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) return <Column>{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.toArray(children).map((field, index) => (
        <Column key={index} isFlexible>
          {field}
        </Column>
      ))}
    </Row>
  );
}
