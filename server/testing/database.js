import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** In memory, unless `TEST_POSTGRES_URL` names a throwaway cluster to make a database in. */
export async function emptyDatabaseUrl() {
  const clusterUrl = process.env.TEST_POSTGRES_URL;
  if (!clusterUrl) return 'sqlite::memory:';
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, clusterUrl).href;
}

export const tableNames = async (db) =>
  (await db.introspection.getTables()).map((table) => table.name);

/** Every row, or only one business's, as sorted lines of JSON that start with the table's name. */
export async function dumpDatabase(db, businessId) {
  const lines = [];
  for (const { name, columns } of await db.introspection.getTables()) {
    const owner = name === 'businesses' ? 'id' : 'business_id';
    if (businessId && !columns.some((column) => column.name === owner)) continue;
    const all = db.selectFrom(name).selectAll();
    const rows = await (businessId ? all.where(owner, '=', businessId) : all).execute();
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
