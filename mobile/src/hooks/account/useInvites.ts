import type { NewInviteInput } from '@prepline/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemberServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/i18n/errors';
import { teamStrings } from '@/i18n/team';
import { getErrorCode } from '@/services/api/ApiError';
import { createInvite, listInvites, resendInvite, revokeInvite } from '@/services/api/invites';
import { showToast } from '@/stores/showToast';

const INVITES_KEY = ['invites'];
const DELIVERY_POLL_INTERVAL_MS = 2000;
const IDLE_POLL_INTERVAL_MS = 15_000;

export function useInvites() {
  const { api } = useMemberServices();
  return useQuery({
    queryKey: INVITES_KEY,
    queryFn: async () => (await listInvites(api)).invites,
    refetchInterval: ({ state }) =>
      state.data?.some((invite) => invite.status === 'queued') ? DELIVERY_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
}

function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', message: describeErrorCode(getErrorCode(error)) });
}

function useInviteMutation<Input>(
  mutationFn: (input: Input) => Promise<void>,
  successMessage: string,
  onError?: (error: unknown) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError,
    onSuccess: () => showToast({ tone: 'success', message: successMessage }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INVITES_KEY }),
  });
}

/** `sendInvite` rejects on failure, for its form to show; the others show a toast. */
export function useInviteActions() {
  const { api } = useMemberServices();
  const creation = useInviteMutation((input: NewInviteInput) => createInvite(api, input), teamStrings.inviteSent);
  const resending = useInviteMutation((id: string) => resendInvite(api, id), teamStrings.inviteResent, showErrorToast);
  const revocation = useInviteMutation(
    (id: string) => revokeInvite(api, id),
    teamStrings.inviteRevoked,
    showErrorToast,
  );
  return { sendInvite: creation.mutateAsync, resendInvite: resending.mutate, revokeInvite: revocation.mutate };
}
