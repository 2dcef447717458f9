// Many rows cross to and from SQLite as one JSON text, which costs far less than a native call per value.
// Table and column names here always come from the code, never from the user.

export async function insertRows(db, table, columns, rows) {
  if (rows.length === 0) return;
  const cells = columns.map((_, i) => `value ->> ${i}`);
  await db.runAsync(`INSERT INTO ${table} (${columns}) SELECT ${cells} FROM json_each(?)`, [
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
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
