import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig } from '../../src/core/config';

const EXAMPLE_TEXT = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const createSecret = (seed) => createHash('sha256').update(String(seed)).digest('hex').slice(0, 32);
const VALID_SETTINGS = { ...parseEnv(EXAMPLE_TEXT), ACCESS_TOKEN_SECRET: createSecret(0) };

it.each([
  [{ ACCESS_TOKEN_SECRET: 'f3a9c1' }, 'ACCESS_TOKEN_SECRET: must have at least 32 characters'],
  [{ ACCESS_TOKEN_SECRET: 'a'.repeat(64) }, 'ACCESS_TOKEN_SECRET: must not be repetitive'],
  [{ ACCESS_TOKEN_SECRET: 'Password123!'.repeat(4) }, 'ACCESS_TOKEN_SECRET: must not be repetitive'],
  [{ ACCESS_TOKEN_SECRET: '0123456789abcdef'.repeat(4) }, 'ACCESS_TOKEN_SECRET: must not be repetitive'],
  [{ DATABASE_URL: 'mysql://localhost/prepline' }, 'DATABASE_URL: Invalid URL'],
  [{ DATABASE_POOL_SIZE: '0' }, 'DATABASE_POOL_SIZE: Too small'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM: required when SMTP_URL is set'],
  [{ DVSA_API_KEY: 'key' }, 'DVSA_CLIENT_ID: required when DVSA_API_KEY is set'],
])('refuses %j', (settings, expectedMessage) => {
  expect(() => parseConfig({ ...VALID_SETTINGS, ...settings })).toThrow(expectedMessage);
});

it('refuses the secret in .env.example', () => {
  expect(() => parseConfig(parseEnv(EXAMPLE_TEXT))).toThrow('ACCESS_TOKEN_SECRET: must not be an example value');
});

it('accepts random secrets of the minimum length', () => {
  for (let seed = 0; seed < 1000; seed++)
    expect(() => parseConfig({ ...VALID_SETTINGS, ACCESS_TOKEN_SECRET: createSecret(seed) })).not.toThrow();
});

it('lists every default in .env.example', () => {
  const defaultLines = Object.entries(parseConfig(VALID_SETTINGS))
    .filter(([name]) => !(name in VALID_SETTINGS))
    .map(([name, value]) => `# ${name}=${value}`);

  expect(EXAMPLE_TEXT.match(/^# \w+=.*/gm).sort()).toEqual(defaultLines.sort());
});
