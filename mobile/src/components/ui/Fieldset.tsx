import { createContext, use, type ReactNode } from 'react';

const IsFieldsetDisabledContext = createContext(false);

/** Disables every field, choice, switch and `Button` inside it, as an HTML fieldset does. It renders no view. */
export function Fieldset({ isDisabled, children }: { isDisabled: boolean; children: ReactNode }) {
  return <IsFieldsetDisabledContext value={isDisabled}>{children}</IsFieldsetDisabledContext>;
}

export function useIsFieldsetDisabled(): boolean {
  return use(IsFieldsetDisabledContext);
}
