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

/** Returns every row of every table, the job queue included, as `<table> <JSON>`. */
export async function dumpAllRows({ database: { $client: pool } }) {
  const { rows: tables } = await pool.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const queries = tables.map(
    ({ name }) => `select '${name} ' || to_jsonb(whole_row)::text as text from ${name} whole_row`,
  );
  return (await pool.query(`${queries.join(' union all ')} order by text`)).rows.map(({ text }) => text);
}
