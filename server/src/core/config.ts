import { z } from 'zod';
import { secretSchema } from './secretSchema';

/** Each group is optional, but must be complete. */
const SETTING_GROUPS = [
  ['DVSA_CLIENT_ID', 'DVSA_CLIENT_SECRET', 'DVSA_API_KEY', 'DVSA_TOKEN_URL'],
  ['SMTP_URL', 'MAIL_FROM'],
] as const;

/** Where Debian's pocketsphinx-en-us package installs the model. */
export const DEFAULT_SPEECH_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    ACCESS_TOKEN_SECRET: secretSchema,
    ACCESS_TOKEN_SECONDS: positiveIntegerSchema.default(900),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    AUTH_REQUESTS_PER_ADDRESS: positiveIntegerSchema.default(1000),
    CHANGE_EVENTS_PER_SECOND: positiveIntegerSchema.default(800),
    PULL_PAGE_SIZE: positiveIntegerSchema.default(500),
    MEDIA_DIRECTORY: z.string(),
    SPEECH_MODEL_DIRECTORY: z.string().default(DEFAULT_SPEECH_MODEL_DIRECTORY),
    TRANSCRIPTION_CONCURRENCY: positiveIntegerSchema.default(2),
    ANALYSIS_WAIT_SECONDS: positiveIntegerSchema.default(25),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    DVSA_CLIENT_ID: z.string().optional(),
    DVSA_CLIENT_SECRET: z.string().optional(),
    DVSA_API_KEY: z.string().optional(),
    DVSA_TOKEN_URL: z.url().optional(),
    DVSA_BASE_URL: z.url().default('https://history.mot.api.gov.uk'),
  })
  .superRefine((config, context) => {
    for (const names of SETTING_GROUPS) {
      const presentName = names.find((name) => config[name] !== undefined);
      if (!presentName) continue;
      for (const name of names.filter((other) => config[other] === undefined)) {
        context.addIssue({ code: 'custom', path: [name], message: `required when ${presentName} is set` });
      }
    }
  });

export type Config = z.infer<typeof configSchema>;

/** An operator's mistake; commands print its message without a stack trace. */
export class SetupError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const presentEntries = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(presentEntries), {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SetupError(['Invalid environment variables:', ...problems].join('\n'));
}
