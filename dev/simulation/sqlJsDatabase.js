import initSqlJs from 'sql.js';

let loading;

/** An in-memory SQLite with the part of expo-sqlite's interface that the app uses. */
export async function openSqlJsDatabase(bytes) {
  const { Database } = await (loading ??= initSqlJs());
  const db = new Database(bytes);

  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, params) => void db.run(sql, params),

    async getFirstAsync(sql, params) {
      const statement = db.prepare(sql, params);
      try {
        return statement.step() ? statement.getAsObject() : null;
      } finally {
        statement.free();
      }
    },

    async withTransactionAsync(task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },

    /** The file as a relaunch would find it: an open transaction is rolled back. */
    exportBytes: () => db.export(),
    close: () => db.close(),
  };
}
