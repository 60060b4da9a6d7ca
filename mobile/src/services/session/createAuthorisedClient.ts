import type { SecureStorage } from '@/device/types';
import { ApiError, hasStatus } from '../api/ApiError';
import { refreshSession } from '../api/auth';
import type { HttpClient } from '../api/createHttpClient';
import { readTokens, writeTokens, type Tokens } from './tokenStorage';

export type AuthHeaders = { Authorization: string };

export interface AuthorisedClient extends HttpClient {
  /** Calls `send` with the bearer header. If it rejects with a 401 `ApiError`, refreshes once and calls it again. */
  authoriseRequest<T>(send: (headers: AuthHeaders) => Promise<T>): Promise<T>;
  /** Makes every later call fail, so that this member's work is never sent with the next member's tokens. */
  close(): void;
}

export function createAuthorisedClient(
  http: HttpClient,
  secureStorage: SecureStorage,
  onSessionExpired: () => void,
): AuthorisedClient {
  let tokens: Tokens | undefined;
  let refreshRequest: Promise<void> | undefined;
  let isClosed = false;

  function requireOpen(): void {
    if (isClosed) throw new ApiError(0, 'signed_out', 'the session is closed');
  }

  // Read on first use: a keychain error then fails one request and does not sign the member out.
  async function getTokens(): Promise<Tokens> {
    tokens ??= await readTokens(secureStorage);
    requireOpen();
    return tokens;
  }

  async function refreshTokens({ refreshToken }: Tokens): Promise<void> {
    try {
      const session = await refreshSession(http, refreshToken);
      requireOpen();
      await writeTokens(secureStorage, session);
      tokens = session;
    } catch (error) {
      if (hasStatus(error, 401) && !isClosed) onSessionExpired();
      throw error;
    } finally {
      refreshRequest = undefined;
    }
  }

  async function authoriseRequest<T>(send: (headers: AuthHeaders) => Promise<T>): Promise<T> {
    const sendWithTokens = ({ accessToken }: Tokens) => send({ Authorization: `Bearer ${accessToken}` });
    const usedTokens = await getTokens();
    try {
      return await sendWithTokens(usedTokens);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (tokens === usedTokens) await (refreshRequest ??= refreshTokens(usedTokens));
      return sendWithTokens(await getTokens());
    }
  }

  return {
    authoriseRequest,
    request: (config) =>
      authoriseRequest((headers) => http.request({ ...config, headers: { ...config.headers, ...headers } })),
    close() {
      isClosed = true;
    },
  };
}
