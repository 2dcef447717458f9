import { openDatabaseAsync } from 'expo-sqlite';

const LOCK = 'tillworthy-database';

// Only one page can have the database open. Holding a lock for good also keeps this one out of the back/forward cache.
async function becomeOnlyTab(controls) {
  const { held } = await navigator.locks.query();
  controls.setState({ waitsForOtherTab: held.some(({ name }) => name === LOCK) });
  await new Promise((granted) => navigator.locks.request(LOCK, () => new Promise(() => granted())));
  controls.setState({ waitsForOtherTab: false });
}

/** The real expo-sqlite, with writes that the panel can make fail. */
export async function openBrowserDatabase(controls) {
  await becomeOnlyTab(controls);
  const db = await openDatabaseAsync('tillworthy.db');
  return {
    execAsync: (sql) => db.execAsync(sql),
    getFirstAsync: (sql, params = []) => db.getFirstAsync(sql, params),
    withTransactionAsync: (task) => db.withTransactionAsync(task),
    async runAsync(sql, params) {
      if (controls.getState().diskFull) throw new Error('database or disk is full');
      return db.runAsync(sql, params);
    },
  };
}
