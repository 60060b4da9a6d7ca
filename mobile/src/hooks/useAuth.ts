import type { LoginInput, SignUpInput } from '@prepline/domain';
import { logIn, signUp } from '@/services/api/auth';
import { useServices } from './useServices';

export function useAuth() {
  const { http, startSession } = useServices();
  return {
    signIn: async (input: LoginInput) => startSession(await logIn(http, input)),
    createWorkspace: async (input: SignUpInput) => startSession(await signUp(http, input)),
  };
}
