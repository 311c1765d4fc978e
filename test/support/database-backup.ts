/** Referenced tables come first. */
const TABLE_NAMES = ['accounts', 'sessions', 'entries', 'tombstones', 'locations', 'settings'];

/** Copies the account and sync tables. Returns the function that restores the copy. */
export async function backUpDatabase({ database: { $client: pool } }) {
  const columns = TABLE_NAMES.map((name) => `(select json_agg(${name})::text from ${name}) as ${name}`);
  const [backup] = (await pool.query(`select ${columns.join(', ')}`)).rows;
  return async function restoreDatabase() {
    await pool.query('delete from accounts');
    for (const name of TABLE_NAMES) {
      await pool.query(`insert into ${name} select * from json_populate_recordset(null::${name}, $1)`, [backup[name]]);
    }
  };
}

export async function emptyDatabase({ database }) {
  await database.$client.query('delete from accounts; delete from deletion_markers; delete from email_codes');
}
