// Prints the size of each exported Hermes bundle, and fails when one is over the limit.
// Like both release builds, the export writes debug information to a source map, not to the bundle.
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_MB = 7;
const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const sizeMb = statSync(`dist/${bundle}`).size / 1024 / 1024;
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB (limit ${MAX_BUNDLE_MB} MB)`);
  if (sizeMb >= MAX_BUNDLE_MB) process.exitCode = 1;
}
