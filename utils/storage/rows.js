// Many rows cross to and from SQLite as one JSON text, which costs far less than a native call per value.
// Table and column names here always come from the code, never from the user.

/** `shared` holds the values of any further columns that are the same in every row. */
export async function insertRows(db, table, columns, rows, shared = {}) {
  const names = [...Object.keys(shared), ...columns];
  const cells = [...Object.keys(shared).map(() => '?'), ...columns.map((_, i) => `value ->> ${i}`)];
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  await db.runAsync(`INSERT INTO ${table} (${names}) SELECT ${cells} FROM json_each(?)`, [
    ...Object.values(shared),
    json,
  ]);
}

/** `source` is all that follows FROM. */
export async function selectRows(db, columns, source, params = []) {
  const { json } = await db.getFirstAsync(
    `SELECT json_group_array(json_array(${columns})) AS json FROM (SELECT ${columns} FROM ${source})`,
    params,
  );
  return JSON.parse(json).map((cells) => {
    const row = {};
    columns.forEach((column, i) => (row[column] = cells[i]));
    return row;
  });
}
