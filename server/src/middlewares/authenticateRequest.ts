import type { Request } from 'express';
import { HttpError } from '../core/HttpError';
import { verifyAccessToken } from '../core/tokens';
import type { Dependencies } from '../dependencies';

/** Verifies the bearer token. The service then loads the member inside its own transaction. */
export async function authenticateRequest(request: Pick<Request, 'headers'>, { config }: Dependencies) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
  try {
    return await verifyAccessToken(token, config);
  } catch (cause) {
    throw new HttpError(401, 'unauthenticated', 'Authorization must hold a valid bearer access token', { cause });
  }
}
