import type { Action } from '@prepline/domain';
import { useCallback } from 'react';
import { describeErrorCode } from '@/i18n/errors';
import { hideErrorToast, showToast } from '@/stores/showToast';
import { useAdapters, useMemberServices } from './useServices';

/** The one way for a screen to write. Resolves to whether the action was saved; a refusal is shown as a toast. */
export function useSubmitAction() {
  const { replica } = useMemberServices();
  const { playHaptic } = useAdapters();

  return useCallback(
    async (action: Action): Promise<boolean> => {
      const result = await replica.submit(action);
      playHaptic(result.ok ? 'success' : 'error');
      if (result.ok) hideErrorToast();
      else showToast({ tone: 'danger', message: describeErrorCode(result.code) });
      return result.ok;
    },
    [replica, playHaptic],
  );
}
