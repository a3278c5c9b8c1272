import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { SERVER_ENVIRONMENT } from './test-server';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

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

  const logReader = createInterface({ input: child.stdout });
  const { value: firstLogLine } = await logReader[Symbol.asyncIterator]().next();
  const baseUrl = firstLogLine?.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
  if (!baseUrl) throw new Error(`The server exited with code ${await exitCode} before listening`);
  // Discard the remaining log, or a full pipe would block the server.
  logReader.close();
  child.stdout.resume();

  return {
    baseUrl,
    processId: child.pid,
    /** Sends `signal` and resolves with the exit code. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
}

function spawnEntryPoint(commandArguments: string[], environment: Environment) {
  return spawn(process.execPath, ['--require', 'tsx/cjs', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}
