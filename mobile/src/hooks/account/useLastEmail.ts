import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import { useMember } from '@/hooks/useWorkspaceState';

const lastEmailStore = createStore(() => '');

/** Keeps the member's email in memory, for the sign-in form after their session expires. */
export function useRecordLastEmail(): void {
  const { email } = useMember();
  useEffect(() => lastEmailStore.setState(email ?? ''), [email]);
}

export function getLastEmail(): string {
  return lastEmailStore.getState();
}
