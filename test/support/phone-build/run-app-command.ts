import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { BUILD_ENVIRONMENT } from './build-environment';

/**
 * Runs an installed command in app/ and returns its output. The command sees only
 * `BUILD_ENVIRONMENT` and `variables`, so a developer's shell and .env cannot change the result.
 */
export async function runAppCommand(commandArguments, variables = {}) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...commandArguments], {
    cwd: path.join(__dirname, '../../../app'),
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...BUILD_ENVIRONMENT,
      ...variables,
    },
  });
  return stdout;
}
