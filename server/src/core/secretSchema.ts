import { deflateRawSync } from 'node:zlib';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
/** 32 random hexadecimal digits deflate to about 32 bytes, and a repeated word to about half of that. */
const MIN_DEFLATED_BYTES = 24;
const PLACEHOLDER_PATTERN = /replace.with|change.?me|example/i;
const ADVICE = 'generate one with `openssl rand -hex 32`';

export const secretSchema = z
  .string()
  .min(MIN_SECRET_LENGTH, { error: `must have at least ${MIN_SECRET_LENGTH} characters; ${ADVICE}`, abort: true })
  .refine((secret) => deflateRawSync(secret).length >= MIN_DEFLATED_BYTES, `must not be repetitive; ${ADVICE}`)
  .refine((secret) => !PLACEHOLDER_PATTERN.test(secret), `must not be an example value; ${ADVICE}`);
