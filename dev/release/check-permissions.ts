import { AndroidConfig } from 'expo/config-plugins';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, reportViolations, runExpo } from './project';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const LIBRARY_MANIFEST_SUFFIX = path.join('src', 'main', 'AndroidManifest.xml');

/** Returns the app's manifest as prebuild would write it for the config in `projectDirectory`. */
function introspectManifest(projectDirectory: string): Manifest {
  const output = runExpo(['config', projectDirectory, '--type', 'introspect', '--json']);
  return JSON.parse(output)._internal.modResults.android.manifest;
}

function listPermissions({ manifest }: Manifest, state: 'requested' | 'blocked'): string[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'blocked'))
    .map(({ $ }) => $['android:name']);
}

function findReleaseViolations(manifest: Manifest): string[] {
  const violations = listPermissions(manifest, 'requested').map(
    (permission) => `app.json: the release manifest requests ${permission}.`,
  );
  const allowBackup = AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest);
  if (allowBackup !== false) {
    violations.push(`app.json: android.allowBackup is ${allowBackup}; expected false.`);
  }
  return violations;
}

/** Gradle merges each library's manifest into the app's, which introspection does not show. */
async function findLibraryViolations(blockedPermissions: string[]): Promise<string[]> {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  const manifestPaths = readdirSync(modulesDirectory, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => filePath.endsWith(LIBRARY_MANIFEST_SUFFIX),
  );

  const violations: string[] = [];
  for (const manifestPath of manifestPaths) {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(modulesDirectory, manifestPath),
    );
    for (const permission of listPermissions(manifest, 'requested')) {
      if (!blockedPermissions.includes(permission)) {
        violations.push(
          `${manifestPath} requests ${permission}, which android.blockedPermissions omits.`,
        );
      }
    }
  }
  return violations;
}

function findDevelopmentViolations(manifest: Manifest): string[] {
  return listPermissions(manifest, 'requested').includes(INTERNET_PERMISSION)
    ? []
    : [`dev/app.config.js: the manifest lacks ${INTERNET_PERMISSION}, so Metro is unreachable.`];
}

async function checkPermissions(): Promise<void> {
  const releaseManifest = introspectManifest('.');
  reportViolations(
    [
      ...findReleaseViolations(releaseManifest),
      ...(await findLibraryViolations(listPermissions(releaseManifest, 'blocked'))),
      ...findDevelopmentViolations(introspectManifest('dev')),
    ],
    'The Android release has no permission and allowBackup is false; development keeps INTERNET.',
  );
}

void checkPermissions();
