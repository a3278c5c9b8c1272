import { runEntryPoint } from '../../../test/support/server/server-process';
import { startTestServer } from '../../../test/support/server/test-server';

let server, installId;

beforeEach(async () => {
  server = await startTestServer();
  ({ installId } = await server.client.startPurchase());
  await server.database.runQuery(
    `update purchases set payment_ref = '7K4M-92QD', created_at = '2026-03-14T09:30:00Z'`,
  );
});

afterEach(() => server.close());

function runCli(...commandArguments) {
  return runEntryPoint(['src/run-cli.ts', ...commandArguments], {
    DATABASE_URL: server.database.url,
  });
}

test('list-purchases prints a row with no credential', async () => {
  const { stdout } = await runCli('list-purchases');

  expect(stdout.trimEnd().split('\n')).toEqual([
    'REFERENCE  STATUS   CREATED                   AMOUNT',
    '7K4M-92QD  pending  2026-03-14T09:30:00.000Z  €4.99',
  ]);
});

test('list-purchases filters by status', async () => {
  const { stdout } = await runCli('list-purchases', '--status', 'paid');

  expect(stdout).toBe('No purchases found\n');
});

test('confirm-payment prints the code that the buyer receives', async () => {
  const { exitCode, stdout } = await runCli('confirm-payment', '7k4m 92qd');

  const { body } = await server.client.getEntitlement(installId);
  expect(exitCode).toBe(0);
  expect(stdout).toBe(`Purchase 7K4M-92QD (€4.99) is paid\nPurchase code: ${body.purchaseCode}\n`);
});

test('refuse-payment passes the reason to the buyer', async () => {
  await runCli('refuse-payment', '7K4M-92QD', '--reason', 'The amount was too low.');

  const { body } = await server.client.getEntitlement(installId);
  expect(body.refusalReason).toBe('The amount was too low.');
});

test('refuse-payment explains that a paid purchase cannot be refused', async () => {
  await server.confirmPayment('7K4M-92QD');

  const { stderr } = await runCli('refuse-payment', '7K4M-92QD', '--reason', 'Late');

  expect(stderr).toBe('Purchase 7K4M-92QD is paid and cannot be refused\n');
});

test('revoke-code stops the code from restoring', async () => {
  const { purchaseCode } = await server.confirmPayment('7K4M-92QD');

  await runCli('revoke-code', '7K4M-92QD');

  expect(await server.client.restorePurchase(purchaseCode)).toMatchObject({ status: 404 });
});

test.each([
  [['confirm-payment', '0000-0000'], 'No purchase has the reference 0000-0000'],
  [['confirm-payment', 'abc'], 'must be 8 Crockford base32 characters'],
  [['refuse-payment', '7K4M-92QD'], "required option '--reason <TEXT>'"],
  [['refuse-payment', '7K4M-92QD', '--reason', ' '], 'must be 1 to 200 characters'],
  [['list-purchases', '--limit', '0'], 'must be a positive integer'],
])('%j fails with "%s"', async (commandArguments, expectedMessage) => {
  const { exitCode, stderr } = await runCli(...commandArguments);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(expectedMessage);
});

test('a failed query names DATABASE_URL and the reason', async () => {
  await server.database.runQuery('drop table purchases');

  expect(await runCli('confirm-payment', '7K4M-92QD')).toMatchObject({
    exitCode: 1,
    stderr: 'Cannot use the database at DATABASE_URL: relation "purchases" does not exist\n',
  });
});
