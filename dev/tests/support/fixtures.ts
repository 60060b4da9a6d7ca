import { test as base, vi } from 'vitest';
import { createDealership } from '../../../server/tests/support/createDealership';
import { startMemoryBackend } from './backends';
import { createPhone } from './createPhone';

/** A dealership on the in-memory server, with the admin signed in on two phones. Time moves only when advanced. */
export const it = base.extend({
  async backend({}, provide) {
    vi.useFakeTimers({ toFake: ['Date'] });
    const backend = await startMemoryBackend();
    await provide(backend);
    await backend.stop();
    vi.useRealTimers();
  },
  dealership: async ({ backend }, provide) => provide(await createDealership(backend)),
  phone: async ({ backend, dealership }, provide) => provide(await createPhone(backend, dealership.admin)),
  secondPhone: async ({ backend, dealership }, provide) => provide(await createPhone(backend, dealership.admin)),
});

export function advanceMinutes(minuteCount) {
  vi.setSystemTime(Date.now() + minuteCount * 60_000);
}
