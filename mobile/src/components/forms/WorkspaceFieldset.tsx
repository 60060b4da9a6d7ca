import type { ReactNode } from 'react';
import { Fieldset } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';

/** Encloses a form that writes workspace data, and disables its controls while the workspace is read-only. */
export function WorkspaceFieldset({ children }: { children: ReactNode }) {
  return <Fieldset isDisabled={useIsReadOnly()}>{children}</Fieldset>;
}
