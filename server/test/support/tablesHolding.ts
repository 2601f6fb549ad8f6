/** The tables, of any schema, in which some row holds one of these texts. */
export async function tablesHolding(db, texts) {
  const {rows: tables} = await db.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const holding = [];
  for (const {name} of tables) {
    const {rowCount} = await db.query(
      `select from ${name} entry, unnest($1::text[]) wanted
       where strpos(entry::text, wanted) > 0 limit 1`,
      [texts],
    );
    if (rowCount > 0) {
      holding.push(name);
    }
  }
  return holding;
}
