const ROWS_PER_READ = 500;

/** Every row of the company's, read a few hundred at a time so that no tap waits long. */
export const readAll = async (store, table, columns) => {
  const rows = [];
  let page;
  do {
    page = await store.sql(
      `SELECT id, ${columns} FROM ${table} WHERE company_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
      [rows.at(-1)?.id, ROWS_PER_READ],
    );
    rows.push(...page);
  } while (page.length === ROWS_PER_READ);
  return rows;
};
