import { Refusal } from '../refusal.js';
import { MIGRATIONS } from './migrations.js';

/**
 * One connection behind one queue. `openConnection` gives an expo-sqlite database. Reads queue too, since on a
 * shared connection they would see half of a transaction.
 */
export function createDatabase(openConnection, migrations = MIGRATIONS) {
  let connection = null;
  let lastInLine = Promise.resolve();

  function enqueue(job) {
    const result = lastInLine.then(() => job(connection));
    lastInLine = result.catch(() => {});
    return result;
  }

  async function inTransaction(job) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await job(connection);
    });
    return result;
  }

  async function openAndMigrate() {
    connection ??= await openConnection();
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
    if (version > migrations.length) {
      throw new Refusal(
        'Your results were saved by a newer version of Tillworthy. Update the app to open them.',
      );
    }
    for (let next = version; next < migrations.length; next += 1) {
      await inTransaction((db) => db.execAsync(`${migrations[next]}; PRAGMA user_version = ${next + 1};`));
    }
  }

  return {
    open: () => enqueue(openAndMigrate),
    read: enqueue,
    write: (job) => enqueue(() => inTransaction(job)),
    shrink: () => enqueue((db) => db.execAsync('VACUUM')),
  };
}
