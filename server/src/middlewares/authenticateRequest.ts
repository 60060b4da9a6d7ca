import type { Request } from 'express';
import { HttpError } from '../core/HttpError';
import { verifyAccessToken } from '../core/tokens';
import type { Dependencies } from '../dependencies';

/** Verifies the bearer token. The service then loads the member inside its own transaction. */
export async function authenticateRequest(request: Pick<Request, 'headers'>, { config, caches }: Dependencies) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
  const cachedIdentity = caches.identities.get(token);
  if (cachedIdentity && cachedIdentity.expiresAtMs > Date.now()) return cachedIdentity;
  try {
    const identity = await verifyAccessToken(token, config);
    caches.identities.set(token, identity);
    return identity;
  } catch (cause) {
    throw new HttpError(401, 'unauthenticated', 'Authorization must hold a valid bearer access token', { cause });
  }
}
