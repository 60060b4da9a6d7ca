import type { SecureStorage } from '@/device/types';
import type { Session } from '@/types/api';

export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

// One key per token: some iOS releases reject values over 2,048 bytes.
const ACCESS_TOKEN_KEY = 'prepline.accessToken';
const REFRESH_TOKEN_KEY = 'prepline.refreshToken';

/** A missing token reads as empty, which the server answers with 401. */
export async function readTokens(storage: SecureStorage): Promise<Tokens> {
  const [accessToken, refreshToken] = await Promise.all([
    storage.getItem(ACCESS_TOKEN_KEY),
    storage.getItem(REFRESH_TOKEN_KEY),
  ]);
  return { accessToken: accessToken ?? '', refreshToken: refreshToken ?? '' };
}

export async function writeTokens(storage: SecureStorage, tokens: Tokens): Promise<void> {
  await Promise.all([
    storage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken),
    storage.setItem(ACCESS_TOKEN_KEY, tokens.accessToken),
  ]);
}

export async function deleteTokens(storage: SecureStorage): Promise<void> {
  await Promise.all([storage.deleteItem(REFRESH_TOKEN_KEY), storage.deleteItem(ACCESS_TOKEN_KEY)]);
}
