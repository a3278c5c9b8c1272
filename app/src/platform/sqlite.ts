import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import type { OpenDatabase } from '../database/database';

export const openPhoneDatabase: OpenDatabase = async () =>
  drizzle(await openDatabaseAsync('swipe-remote.db'));
