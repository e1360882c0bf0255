import { execFileSync } from 'node:child_process';
import path from 'node:path';

import easConfig from '../../eas.json';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/**
 * Runs the Expo CLI offline, with the environment variables of a store build, and returns its
 * stdout. Throws on a non-zero exit code.
 */
export function runExpo(cliArguments: string[]): string {
  return execFileSync('npx', ['expo', ...cliArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...easConfig.build.production.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** Prints each violation and sets a non-zero exit code, or prints `successMessage` if none. */
export function reportViolations(violations: string[], successMessage: string): void {
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(successMessage);
  }
}
