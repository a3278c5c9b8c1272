import { startPostgresProxy } from '../../test/support/server/postgres-proxy';
import { createServerClient } from '../../test/support/server/server-client';
import { runEntryPoint, startServerProcess } from '../../test/support/server/server-process';
import { createTestDatabase } from '../../test/support/server/test-database';
import { SERVER_ENVIRONMENT } from '../../test/support/server/test-server';

let database, proxy, serverProcesses;

beforeEach(async () => {
  serverProcesses = [];
  database = await createTestDatabase();
  proxy = await startPostgresProxy(database.url);
});

afterEach(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
  await proxy.close();
  await database.drop();
});

async function startServer() {
  const serverProcess = await startServerProcess({ DATABASE_URL: proxy.url });
  serverProcesses.push(serverProcess);
  return { ...serverProcess, client: createServerClient(serverProcess.baseUrl) };
}

function runServerUntilExit(overrides = {}) {
  const environment = { ...SERVER_ENVIRONMENT, DATABASE_URL: proxy.url, PORT: '0', ...overrides };
  return runEntryPoint(['src/start-server.ts'], environment);
}

test('two processes started together on an empty database share their purchases', async () => {
  const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);

  const { installId, paymentRef } = await firstServer.client.startPurchase();

  const { body } = await secondServer.client.getEntitlement(installId);
  expect(body).toMatchObject({ status: 'pending', paymentRef });
});

test.each(['SIGTERM', 'SIGINT'])(
  'completes an active request and exits with 0 on %s',
  async (signal) => {
    const server = await startServer();
    proxy.stallResponses();
    const pendingResponse = server.client.sendRequest('/health');
    await proxy.waitForRequest();

    const exitCode = server.stop(signal);
    await server.waitForLog(/Server closing/);
    proxy.resumeForwarding();

    expect(await pendingResponse).toMatchObject({ status: 200, body: { status: 'ok' } });
    expect(await exitCode).toBe(0);
  },
);

test('exits naming a missing variable', async () => {
  expect(await runServerUntilExit({ CURRENCY_CODE: '' })).toMatchObject({
    exitCode: 1,
    stderr: 'CURRENCY_CODE is required\n',
  });
});

test('exits naming DATABASE_URL when the database is unreachable', async () => {
  proxy.dropConnections();

  const { exitCode, stderr } = await runServerUntilExit();

  expect(exitCode).toBe(1);
  expect(stderr).toContain('Cannot use the database at DATABASE_URL');
});

test('exits with the reason when the port is in use', async () => {
  const { port } = new URL((await startServer()).baseUrl);

  const { exitCode, stdout } = await runServerUntilExit({ PORT: port });

  expect(exitCode).toBe(1);
  expect(stdout).toContain('EADDRINUSE');
});
