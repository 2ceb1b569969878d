import { sql } from 'kysely';

/**
 * The one place where stock changes, together with the movements that explain it. `changes` maps a
 * product's id to signed thousandths, and `cause` holds the movements' other columns.
 */
export async function moveStock(scope, changes, cause) {
  const cases = [...changes].map(([id, milli]) => sql`when ${id} then cast(${milli} as bigint)`);
  await scope
    .update('products', {
      stockMilli: sql`stock_milli + case id ${sql.join(cases, sql` `)} end`,
      version: scope.version,
      updatedAt: scope.now,
    })
    .where('id', 'in', [...changes.keys()])
    .execute();

  const common = {
    serial: scope.version,
    date: scope.today,
    at: scope.now,
    byUserId: scope.member.userId,
    ...cause,
  };
  const movements = [...changes].map(([productId, qtyMilli]) => ({
    productId,
    qtyMilli,
    ...common,
  }));
  await scope.insert('stockMovements', movements).execute();
}
