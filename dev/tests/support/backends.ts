import { randomUUID } from 'node:crypto';
import { listenOnLoopback } from '../../../server/tests/support/listenOnLoopback';
import { startTestServer } from '../../../server/tests/support/startTestServer';
import { createMemoryApp } from '../../memory-server/createMemoryApp';
import { createMemoryServer } from '../../memory-server/createMemoryServer';

// Small, so that ordinary tests also cross page boundaries.
const PAGE_SIZE = 2;

export async function startMemoryBackend() {
  const server = createMemoryServer({ createId: randomUUID, pageSize: PAGE_SIZE });
  const { url, close } = await listenOnLoopback(createMemoryApp(server));
  return { ...server, url, stop: close };
}

export const BACKENDS = [
  { name: 'the in-memory server', start: startMemoryBackend },
  {
    name: 'PostgreSQL',
    start: () =>
      startTestServer({
        environment: {
          PULL_PAGE_SIZE: String(PAGE_SIZE),
          AUTH_REQUESTS_PER_ADDRESS: '100000',
          ACCESS_TOKEN_SECONDS: '3600',
        },
      }),
  },
];
