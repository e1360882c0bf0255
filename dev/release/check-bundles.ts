import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, reportViolations, runExpo } from './project';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const MAX_BUNDLE_BYTES = 6_000_000;
const EXPECTED_FONTS = [
  'IBMPlexSans_400Regular.ttf',
  'IBMPlexSans_500Medium.ttf',
  'IBMPlexSans_600SemiBold.ttf',
  'MaterialCommunityIcons.ttf',
];

// A source map lists each module and asset by its path from the project root, with a leading slash.
const ENTRY_MODULE = '/index.ts';
const NON_PRODUCTION_MODULE_PATTERN = /^\/(dev|test)\//;
const FONT_PATTERN = /\.(ttf|otf|woff2?)$/;

interface Bundle {
  platform: string;
  byteCount: number;
  modulePaths: string[];
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): Bundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

  const { fileMetadata } = readJson<{
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
  }>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    return { platform, byteCount: statSync(bundlePath).size, modulePaths: sources };
  });
}

function findSizeViolations({ platform, byteCount }: Bundle): string[] {
  return byteCount > MAX_BUNDLE_BYTES
    ? [`${platform}: the bundle is ${byteCount} bytes; the maximum is ${MAX_BUNDLE_BYTES}.`]
    : [];
}

function findModuleViolations({ platform, modulePaths }: Bundle): string[] {
  if (!modulePaths.includes(ENTRY_MODULE)) {
    return [`${platform}: the source map does not list the production entry ${ENTRY_MODULE}.`];
  }
  return modulePaths
    .filter((modulePath) => NON_PRODUCTION_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `${platform}: the bundle contains non-production module ${modulePath}.`);
}

function findFontViolations({ platform, modulePaths }: Bundle): string[] {
  const fontPaths = modulePaths.filter((modulePath) => FONT_PATTERN.test(modulePath));
  const fontNames = fontPaths.map((fontPath) => path.basename(fontPath));
  const unexpectedPaths = fontPaths.filter(
    (fontPath) => !EXPECTED_FONTS.includes(path.basename(fontPath)),
  );
  const missingNames = EXPECTED_FONTS.filter((fontName) => !fontNames.includes(fontName));
  return [
    ...unexpectedPaths.map((fontPath) => `${platform}: unexpected font ${fontPath}.`),
    ...missingNames.map((fontName) => `${platform}: missing font ${fontName}.`),
  ];
}

const bundles = exportBundles();
for (const { platform, byteCount, modulePaths } of bundles) {
  console.log(
    `${platform}: ${byteCount} of ${MAX_BUNDLE_BYTES} bytes, ${modulePaths.length} modules`,
  );
}
reportViolations(
  bundles.flatMap((bundle) => [
    ...findSizeViolations(bundle),
    ...findModuleViolations(bundle),
    ...findFontViolations(bundle),
  ]),
  `The bundles contain no module from dev/ or test/, and only ${EXPECTED_FONTS.join(', ')}.`,
);
