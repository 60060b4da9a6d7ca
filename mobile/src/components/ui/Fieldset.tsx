import { createContext, use, type ReactNode } from 'react';

const IsFieldsetDisabledContext = createContext(false);

/**
 * Disables every field, choice, switch and button inside it, and renders no view. The nearest one applies, so the
 * headers of `Screen` and `Sheet` have their own to keep Back and Close enabled.
 */
export function Fieldset({ isDisabled, children }: { isDisabled: boolean; children: ReactNode }) {
  return <IsFieldsetDisabledContext value={isDisabled}>{children}</IsFieldsetDisabledContext>;
}

export function useIsFieldsetDisabled(): boolean {
  return use(IsFieldsetDisabledContext);
}
