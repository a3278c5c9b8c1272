import { createTestDatabase } from '../../../test/support/server/test-database';
import { applyMigrations } from './apply-migrations';
import journal from './migrations/meta/_journal.json';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.drop());

test('applies each migration once when 8 instances start together', async () => {
  await Promise.all(Array.from({ length: 8 }, () => applyMigrations(database.url)));

  const appliedMigrations = await database.runQuery('select id from drizzle.__drizzle_migrations');
  expect(appliedMigrations).toHaveLength(journal.entries.length);
});
