import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const API_PORT = process.env.PORT ?? '4000';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Prefers a home or office range, because Docker and VPN interfaces are also listed. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries.filter((entry) => entry.family === 'IPv4' && !entry.internal).map((entry) => entry.address),
  );
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
console.log(
  `Browser preview: http://localhost:${PREVIEW_PORT}\nPhone on this network: exp://${lanAddress}:${METRO_PORT}\n`,
);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:api' },
    {
      name: 'phone',
      command: `npm start --silent --workspace mobile -- --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    },
    {
      name: 'preview',
      command: `npm start --silent --workspace dev -- --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'magenta', 'green'] },
);
await result.catch(() => process.exit(1));
