import { emailSchema } from '@prepline/domain';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options, type Store } from 'express-rate-limit';
import { HttpError } from '../core/HttpError';
import { hashToken } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { decrementHitCount, deleteHitCount, incrementHitCount } from '../queries/rateLimits';
import { authenticateRequest } from './authenticateRequest';

const WINDOW_MINUTES = 15;
const WINDOW_MS = WINDOW_MINUTES * 60_000;
const FAILED_LOGINS_PER_ACCOUNT = 10;
const FAILED_CONFIRMATIONS_PER_MEMBER = 5;
const RESET_MAILS_PER_EMAIL = 3;
const INVITE_MAILS_PER_ADMIN = 100;

type LimitOptions = Pick<Options, 'keyGenerator'> &
  Partial<Pick<Options, 'skipSuccessfulRequests'>> & { limit: number };

/** Counts in PostgreSQL, so that every API process shares the limit. Limits with the same `name` share counters. */
function createRateLimit({ database }: Dependencies, name: string, options: LimitOptions): RequestHandler {
  const hashKey = (key: string) => hashToken(`${name}/${key}`);
  const store: Store = {
    prefix: name,
    async increment(key) {
      const { hitCount, resetsAt } = await incrementHitCount(database.pool, hashKey(key), WINDOW_MS);
      return { totalHits: hitCount, resetTime: new Date(resetsAt) };
    },
    decrement: (key) => decrementHitCount(database.pool, hashKey(key)),
    resetKey: (key) => deleteHitCount(database.pool, hashKey(key)),
  };
  return rateLimit({
    ...options,
    store,
    windowMs: WINDOW_MS,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(
        new HttpError(
          429,
          'rate_limited',
          `${name} is limited to ${options.limit} requests in ${WINDOW_MINUTES} minutes`,
        ),
      ),
  });
}

function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function getEmailKey(request: Request): string {
  return emailSchema.safeParse((request.body as { email?: unknown } | undefined)?.email).data ?? getAddressKey(request);
}

/** Generous, because a whole dealership signs in from one address. */
export function createAddressLimit(dependencies: Dependencies): RequestHandler {
  return createRateLimit(dependencies, 'address', {
    limit: dependencies.config.AUTH_REQUESTS_PER_ADDRESS,
    keyGenerator: getAddressKey,
  });
}

export function createFailedLoginLimit(dependencies: Dependencies): RequestHandler {
  return createRateLimit(dependencies, 'failed login', {
    limit: FAILED_LOGINS_PER_ACCOUNT,
    keyGenerator: getEmailKey,
    skipSuccessfulRequests: true,
  });
}

/** Counts unknown emails too, so that the limit does not reveal which accounts exist. */
export function createResetMailLimit(dependencies: Dependencies): RequestHandler {
  return createRateLimit(dependencies, 'password reset mail', {
    limit: RESET_MAILS_PER_EMAIL,
    keyGenerator: getEmailKey,
  });
}

function createMemberLimit(
  dependencies: Dependencies,
  name: string,
  options: Omit<LimitOptions, 'keyGenerator'>,
): RequestHandler {
  return createRateLimit(dependencies, name, {
    ...options,
    keyGenerator: async (request) => (await authenticateRequest(request, dependencies)).uid,
  });
}

export function createInviteMailLimit(dependencies: Dependencies): RequestHandler {
  return createMemberLimit(dependencies, 'invite mail', { limit: INVITE_MAILS_PER_ADMIN });
}

export function createFailedConfirmationLimit(dependencies: Dependencies): RequestHandler {
  return createMemberLimit(dependencies, 'failed password confirmation', {
    limit: FAILED_CONFIRMATIONS_PER_MEMBER,
    skipSuccessfulRequests: true,
  });
}
