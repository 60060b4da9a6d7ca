import { createContext, use } from 'react';
import { Button, type ButtonProps } from '@/components/ui';

/** True while a list's cards shift. It is a context so that a change re-renders the buttons and not their cards. */
export const CardShiftContext = createContext(false);

/** Ignores presses while the cards shift, so that a double tap cannot reach the next card. */
export function CardButton(props: ButtonProps) {
  return <Button {...props} isInert={use(CardShiftContext)} />;
}
