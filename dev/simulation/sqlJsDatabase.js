import initSqlJs from 'sql.js';

let loading;

/** An in-memory SQLite with the part of expo-sqlite's interface that the app uses. */
export async function openSqlJsDatabase(bytes) {
  const { Database } = await (loading ??= initSqlJs());
  const db = new Database(bytes);

  const statements = new Map();

  // The file lives in memory, so locking and journalling it would only slow a replay down.
  db.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF;');

  async function firstRow(sql, params) {
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    const statement = statements.get(sql);
    try {
      statement.bind(params);
      return statement.step() ? statement.getAsObject() : null;
    } finally {
      statement.reset();
    }
  }

  return {
    execAsync: async (sql) => void db.run(sql),
    runAsync: firstRow,
    getFirstAsync: firstRow,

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

    exportBytes() {
      statements.clear();
      return db.export();
    },
    close: () => db.close(),
  };
}
