import { vi } from 'vitest';

// Every fixture signs up and signs in, so in-process servers use Argon2id's lowest cost. Spawned ones keep the real cost.
vi.mock('../../src/core/passwords', async (importOriginal) => {
  const passwords = await importOriginal();
  return { ...passwords, hashPassword: (password) => passwords.hashPassword(password, { memoryCost: 8, timeCost: 1 }) };
});
