// Prints the size of each exported Hermes bundle, and fails when one is over the limit or has extra fonts.
// Like both release builds, the export writes debug information to a source map, not to the bundle.
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_MB = 7;
// Three weights of the typeface and one icon set; see src/theme/useAppFonts.ts.
const MAX_FONT_COUNT = 4;
const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const sizeMb = statSync(`dist/${bundle}`).size / 1024 / 1024;
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB (limit ${MAX_BUNDLE_MB} MB)`);
  const fontCount = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf').length;
  console.log(`${platform} fonts: ${fontCount} (limit ${MAX_FONT_COUNT})`);
  if (sizeMb >= MAX_BUNDLE_MB || fontCount > MAX_FONT_COUNT) process.exitCode = 1;
}
