import { can, indianDate, Refusal } from '@wholesale/rules';

/**
 * What feature code works through: one business, one member and one moment. Its queries all carry
 * the business's id, so that no feature can forget it.
 */
export function businessScope({ db, now, businessId, member }) {
  const own = (query, table) => query.where(`${table}.businessId`, '=', businessId);
  return {
    db,
    now,
    today: indianDate(now),
    businessId,
    member,
    can: (permission) => can(member.role, permission),
    require(permission, message) {
      if (!can(member.role, permission)) throw new Refusal('not_allowed', message);
    },
    select: (table) => own(db.selectFrom(table), table),
    update: (table, values) => own(db.updateTable(table), table).set(values),
    remove: (table) => own(db.deleteFrom(table), table),
    insert: (table, rows) =>
      db.insertInto(table).values([rows].flat().map((row) => ({ ...row, businessId }))),
  };
}

/**
 * Every write to a business goes through here. Advancing its version row first is the business's
 * lock on both engines, and the cursor for "what changed since". The scope gains that `version`
 * and the `businessRow` as it stands under the lock.
 */
export function writeBusiness({ db, clock, businessId, member }, work) {
  return db.transaction().execute(async (transaction) => {
    const businessRow = await transaction
      .updateTable('businesses')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', '=', businessId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const scope = businessScope({ db: transaction, now: clock(), businessId, member });
    return work({ ...scope, version: businessRow.version, businessRow });
  });
}

export const readBusinessRow = async (scope) =>
  scope.businessRow ??
  scope.db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', scope.businessId)
    .executeTakeFirstOrThrow();

/** The `on` of a join to another table of the same business. */
export const sameBusiness = (joinedColumn, ownColumn) => (join) => {
  const businessIdOf = (column) => `${column.split('.')[0]}.businessId`;
  return join
    .onRef(businessIdOf(joinedColumn), '=', businessIdOf(ownColumn))
    .onRef(joinedColumn, '=', ownColumn);
};
