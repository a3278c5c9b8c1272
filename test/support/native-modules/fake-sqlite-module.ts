// Replaces expo-sqlite's native module with in-memory SQLite. Import this file before the library.
import initSqlJs from 'sql.js';

// In development, expo-sqlite connects each database to an inspector on the Metro server.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

class NativeDatabase {
  async initAsync() {
    const { Database } = await initSqlJs();
    this.database = new Database();
  }

  prepareSync(nativeStatement, source) {
    nativeStatement.statement = this.database.prepare(source);
  }
}

class NativeStatement {
  runSync({ database }, parametersByIndex) {
    this.statement.bind(Object.values(parametersByIndex));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    return { firstRowValues, changes: database.getRowsModified() };
  }

  getAllSync() {
    const rows = [];
    while (this.statement.step()) {
      rows.push(this.statement.get());
    }
    return rows;
  }

  getColumnNamesSync() {
    return this.statement.getColumnNames();
  }
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: jest.fn(),
};
