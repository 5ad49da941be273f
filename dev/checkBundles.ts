// Fails when a release bundle contains development code or exceeds the size limit.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_PASSWORD } from './testAccounts';

const MAX_BUNDLE_BYTES = 8_000_000;
const EXPECTED_BUNDLE_COUNT = 2;

const [outputDirectory = ''] = process.argv.slice(2);
const bundlePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('.hbc'))
  .map(path => join(outputDirectory, path));
if (bundlePaths.length !== EXPECTED_BUNDLE_COUNT) {
  throw new Error(
    `Expected ${EXPECTED_BUNDLE_COUNT} bundles in ${outputDirectory}, found ${bundlePaths.length}`,
  );
}

for (const path of bundlePaths) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The source map of ${path} does not list /App.tsx`);
  }
  const developmentSources = sources.filter(source => /^\/(dev|test)\//.test(source));
  if (developmentSources.length > 0 || readFileSync(path).includes(TEST_PASSWORD)) {
    throw new Error(`${path} contains development code: ${developmentSources.join(', ')}`);
  }
  const byteCount = statSync(path).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${path} has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${path}: ${(byteCount / 1e6).toFixed(2)} MB, no development code`);
}
