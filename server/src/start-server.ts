import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { parseServerConfig } from './config/parse-config';
import { applyMigrations } from './database/apply-migrations';
import { describeDatabaseError } from './database/describe-database-error';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const configResult = parseServerConfig(process.env);
  if (configResult.isErr()) abortStartup(configResult.error.message);
  const config = configResult.value;

  try {
    await applyMigrations(config.databaseUrl);
  } catch (error) {
    abortStartup(describeDatabaseError(error));
  }

  const server = await buildServer(config, process.stdout);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Uncaught error');
    server.log.info({ signal }, 'Server closing');
    await server.close();
  });
  await server.listen({ host: config.host, port: config.port });
}

function abortStartup(message: string): never {
  console.error(message);
  process.exit(1);
}

void startServer();
