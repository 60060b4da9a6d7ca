import type { InviteAcceptanceInput, LoginInput, PasswordResetInput, SignUpInput } from '@prepline/domain';
import { useServices } from '@/hooks/useServices';
import { acceptInvite, logIn, requestResetCode, resetPassword, signUp } from '@/services/api/auth';

export function useAuth() {
  const { http, startSession } = useServices();
  return {
    signIn: async (input: LoginInput) => startSession(await logIn(http, input)),
    createWorkspace: async (input: SignUpInput) => startSession(await signUp(http, input)),
    acceptInvite: async (input: InviteAcceptanceInput) => startSession(await acceptInvite(http, input)),
    requestResetCode: (email: string) => requestResetCode(http, { email }),
    resetPassword: async (input: PasswordResetInput) => startSession(await resetPassword(http, input)),
  };
}
