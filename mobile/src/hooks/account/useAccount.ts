import type { PasswordChangeInput } from '@prepline/domain';
import { useMemberServices, useServices } from '@/hooks/useServices';
import { accountStrings } from '@/i18n/account';
import { changePassword, deleteAccount, deleteWorkspace } from '@/services/api/account';
import { showToast } from '@/stores/showToast';

export function useAccount() {
  const { signOut } = useServices();
  const { api, storage, mediaQueue, syncOnce } = useMemberServices();

  /** Sign-out alone retains the durable storage, for a next sign-in that a deleted account cannot have. */
  async function eraseLocalData(): Promise<void> {
    await signOut();
    await mediaQueue.remove(mediaQueue.store.getState().entries.map((entry) => entry.id));
    await storage.durable.remove(await storage.durable.listKeys());
  }

  return {
    changePassword: (input: PasswordChangeInput) => changePassword(api, input),

    async deleteAccount(password: string): Promise<void> {
      // Unsent operations and media belong to the work history, which outlives the account.
      await syncOnce();
      await deleteAccount(api, { password });
      await eraseLocalData();
      showToast({ message: accountStrings.accountDeleted });
    },

    async deleteWorkspace(password: string): Promise<void> {
      await deleteWorkspace(api, { password });
      await eraseLocalData();
      showToast({ message: accountStrings.workspaceDeleted });
    },
  };
}
