/** Wraps a database so that `beforeStatement` can throw, or never resolve, ahead of each statement. */
export function withFaults(db, beforeStatement) {
  const guarded = (method) => async (sql, params) => {
    await beforeStatement(sql);
    return db[method](sql, params);
  };
  return {
    ...db,
    execAsync: guarded('execAsync'),
    runAsync: guarded('runAsync'),
    getFirstAsync: guarded('getFirstAsync'),
  };
}
