import { field } from '@wholesale/rules';
import { pageQuery, pager } from './pages.js';
import { readBusinessRow } from './scope.js';

export const changesQuery = (filters) =>
  pageQuery({
    since: field.optional(field.wholeNumber('since', 0, Number.MAX_SAFE_INTEGER)),
    ...filters,
  });

/**
 * A list that phones keep a copy of: whole, or only what changed after `since`. Its version is read
 * before its rows and kept across pages, so a change made meanwhile shows up in the next poll.
 *
 * `visible` narrows the whole list, and `isVisible` says the same of one changed row.
 */
export function changeList(table, versionColumn = 'version') {
  const changedAt = `${table}.${versionColumn}`;
  const byName = pager({ [`${table}.name`]: 'text', [`${table}.id`]: 'text' });
  const byChange = pager({ [changedAt]: 'whole', [`${table}.id`]: 'text' });

  return async (scope, page, { rows, visible = rows, isVisible = () => true, present }) => {
    const business = await readBusinessRow(scope);
    const since = page.since ?? null;
    // The phone's copy comes from a history that a restore from backup has replaced.
    if (since !== null && (since > business.version || since < business.restoredVersion)) {
      return { items: [], removed: [], next: null, version: business.version, reload: true };
    }
    const found = await (since === null
      ? byName(visible, page)
      : byChange(rows.where(changedAt, '>', since), page));
    const version = found.carried ?? business.version;
    return {
      items: found.rows.filter(isVisible).map(present),
      removed: found.rows.filter((row) => !isVisible(row)).map((row) => row.id),
      next: found.next(version),
      version,
    };
  };
}
