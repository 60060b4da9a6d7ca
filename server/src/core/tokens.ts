import { createHash, randomBytes } from 'node:crypto';
import { idSchema } from '@prepline/domain';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from './config';

const identitySchema = z.object({ uid: idSchema, workspaceId: idSchema, sessionId: idSchema });

/** Who a token was issued to. Role, scope and `active` always come from the database. */
export type Identity = z.infer<typeof identitySchema>;
export type VerifiedIdentity = Identity & { expiresAtMs: number };

export function signAccessToken({ uid, workspaceId, sessionId }: Identity, config: Config): Promise<string> {
  return new SignJWT({ uid, workspaceId, sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt()
    .setExpirationTime(`${config.ACCESS_TOKEN_SECONDS}s`)
    .sign(Buffer.from(config.ACCESS_TOKEN_SECRET));
}

export async function verifyAccessToken(token: string, config: Config): Promise<VerifiedIdentity> {
  const { payload } = await jwtVerify(token, Buffer.from(config.ACCESS_TOKEN_SECRET), { algorithms: ['HS256'] });
  return { ...identitySchema.parse(payload), expiresAtMs: z.number().parse(payload.exp) * 1000 };
}

/** The workspace prefix lets the token be looked up under row-level security. */
export function createRefreshToken(workspaceId: string): string {
  return `${workspaceId}.${randomBytes(32).toString('base64url')}`;
}

export function parseRefreshTokenWorkspaceId(refreshToken: string): string | undefined {
  return idSchema.safeParse(refreshToken.split('.')[0]).data;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
