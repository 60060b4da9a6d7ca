import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

for (const platform of ['ios', 'android']) {
  const bundleDirectory = `mobile/dist/_expo/static/js/${platform}`;
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${bundleDirectory}/${fileName}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));

  assert(
    sources.some((source) => source.endsWith('src/createApp.tsx')),
    `the ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
    `the ${platform} bundle contains files from dev/`,
  );
  console.log(`${platform}: ${sources.length} project files, none from dev/`);
}
