import { availability } from '@wholesale/rules';
import { sql } from 'kysely';

/** A retailer sees no stock figure, so their polls bring a product only when its badge changes. */
async function relistChangedBadges(scope, moved, changes) {
  const badgeChanged = ({ id, stockMilli, reorderLevel }) =>
    availability(stockMilli, reorderLevel) !==
    availability(stockMilli - changes.get(id), reorderLevel);
  const ids = moved.filter(badgeChanged).map((product) => product.id);
  if (ids.length === 0) return;
  await scope
    .update('products', { listingVersion: scope.version })
    .where('id', 'in', ids)
    .execute();
}

/**
 * The one place where stock changes, together with the movements that explain it. `changes` maps a
 * product's id to signed thousandths, and `cause` holds the movements' other columns.
 */
export async function moveStock(scope, changes, cause) {
  const cases = [...changes].map(([id, milli]) => sql`when ${id} then cast(${milli} as bigint)`);
  const moved = await scope
    .update('products', {
      stockMilli: sql`stock_milli + case id ${sql.join(cases, sql` `)} end`,
      version: scope.version,
      updatedAt: scope.now,
    })
    .where('id', 'in', [...changes.keys()])
    .returning(['id', 'stockMilli', 'reorderLevel'])
    .execute();
  await relistChangedBadges(scope, moved, changes);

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
