// Checks the output of `npm run export`.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 8_500_000;
const exportDirectory = new URL('../apps/mobile/dist/', import.meta.url);

function readExportedFile(path) {
  return readFileSync(new URL(path, exportDirectory));
}

const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const byteCount = readExportedFile(bundlePath).length;
  const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`));
  const developmentSources = sources.filter((source) => /^\/(dev|e2e|node_modules\/react-native-web)\//.test(source));

  assert.ok(
    sources.includes('/apps/mobile/index.ts'),
    `the ${platform} source paths are not relative to the repository`,
  );
  assert.deepEqual(developmentSources, [], `the ${platform} bundle contains ${developmentSources.join(', ')}`);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `the ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}
