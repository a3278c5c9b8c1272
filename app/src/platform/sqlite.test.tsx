import '../../../test/support/native-modules/fake-sqlite-module';

import { sql } from 'drizzle-orm';

import { prepareDatabase } from '../database/database';
import { openPhoneDatabase } from './sqlite';

test("applies the migrations through drizzle's expo-sqlite driver", async () => {
  const database = await openPhoneDatabase();

  await prepareDatabase(database);

  expect(database.all(sql`SELECT count(*) AS rowCount FROM player`)).toEqual([{ rowCount: 0 }]);
});
