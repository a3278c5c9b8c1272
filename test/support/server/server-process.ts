import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SERVER_ENVIRONMENT } from './test-server';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

// Those of `npm run server`, without the .env file.
const NODE_ARGUMENTS = ['--max-old-space-size=128', '--require', 'tsx/cjs'];

type Environment = Record<string, string>;

/** Runs an entry point of the server workspace until it exits. */
export async function runEntryPoint(commandArguments: string[], environment: Environment) {
  const child = spawnEntryPoint(commandArguments, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stdout, stderr };
}

/** Starts the server as its own process on a loopback port, and resolves once it listens. */
export async function startServerProcess(environment: Environment) {
  const child = spawnEntryPoint(['src/start-server.ts'], {
    ...SERVER_ENVIRONMENT,
    PORT: '0',
    ...environment,
  });
  child.stderr.pipe(process.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  /** Resolves with the next log text that matches `pattern`. Other output is discarded. */
  async function waitForLog(pattern: RegExp): Promise<string> {
    for await (const [chunk] of on(child.stdout, 'data', { close: ['end'] })) {
      const match = String(chunk).match(pattern);
      if (match) return match[0];
    }
    throw new Error(`The server exited with code ${await exitCode} before logging ${pattern}`);
  }

  return {
    baseUrl: await waitForLog(/http:\/\/127\.0\.0\.1:\d+/),
    waitForLog,
    processId: child.pid,
    /** Sends `signal` and resolves with the exit code. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
}

function spawnEntryPoint(commandArguments: string[], environment: Environment) {
  return spawn(process.execPath, [...NODE_ARGUMENTS, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}
