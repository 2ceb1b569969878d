import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isRefusalCode } from '@wholesale/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { seededRandom } from '../sample/random.js';
import { tableNames } from '../testing/database.js';
import {
  exampleRequest,
  openWorld,
  ROUTE_TABLE,
  routeName,
  sendTo,
} from '../testing/route-table.js';
import { assertBooksAgree, backendForFile } from '../testing/suite.js';
import { routes } from './routes.js';

// Set these to try other values, or more of them, on every field.
const SEED = Number(process.env.BAD_INPUT_SEED ?? 41);
const VALUES_PER_FIELD = Number(process.env.BAD_INPUT_VALUES ?? 8);

const cursorOf = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

// Each of these would be stored, or trip a database, if a single field let it through.
const ALWAYS_TRIED = ['a\0b', 'a\ud800', 'x'.repeat(5000), '9'.repeat(25), { toString: 1 }];
const BAD_VALUES = [
  ...[undefined, null, true, {}, [], [null], [[]], Array(501).fill({}), { length: 1e9 }],
  ...[0, -1, -0.001, 0.0001, 1.5, 1e21, -1e308, 2 ** 31, 2 ** 53, 'NaN', '1e3', '0x10', '१२'],
  ...[1_000_001, '10000000.01', '990000000.01', 1_000_000, 10_000_000, 990_000_000, 100.01],
  ...['', ' ', '\n', '🙂', '🙂'.repeat(80), '\u202e', "';--", '%_\\', '__proto__', 'constructor'],
  ...['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31', '2027-01-09T00:00:00Z', randomUUID()],
  ...[[0], [0, 0], [0, 1e308], [0, '\0', ''], [0, '\ud800', ''], [0, 'x', 2 ** 52]].map(cursorOf),
];

const backend = await backendForFile();
const tables = (await tableNames(backend.db)).filter((table) => table !== 'attempts');

/** Every write to a business moves its version, and every other write adds a row. */
async function footprint() {
  const counts = tables.map((table) => sql`(select count(*) from ${sql.table(table)})`);
  const query = sql`select sum(version) + ${sql.join(counts, sql` + `)} as size from businesses`;
  return (await query.execute(backend.db)).rows[0].size;
}

/** The path of every field in a JSON schema, through objects, lists and unions. */
function* pathsIn(schema, path) {
  for (const branch of schema.anyOf ?? []) yield* pathsIn(branch, path);
  const children = schema.items ? { 0: schema.items } : schema.properties;
  for (const [key, child] of Object.entries(children ?? {})) {
    yield [...path, key];
    yield* pathsIn(child, [...path, key]);
  }
}

function fieldsOf(route) {
  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const fields = parts.flatMap((part) => [
    ...pathsIn(z.toJSONSchema(route[part], { io: 'input' }), [part]),
  ]);
  return route.body ? [['body'], ...fields] : fields;
}

function withValue(holder, [key, ...rest], value) {
  const inner = rest.length > 0 ? withValue(holder?.[key], rest, value) : value;
  return key === '0' ? [inner] : { ...holder, [key]: inner };
}

/** An address can carry only well-formed text. */
const inAddress = (value) =>
  (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed().slice(0, 5000);

for (const route of routes.filter((each) => fieldsOf(each).length > 0)) {
  const name = routeName(route);
  test(`${name} answers bad input with a refusal that writes nothing`, async () => {
    const random = seededRandom(SEED + routes.indexOf(route));
    const world = await openWorld(backend);
    const [[caller]] = ROUTE_TABLE[name];
    let request;
    let before;

    for (const path of fieldsOf(route)) {
      const picked = Array.from({ length: VALUES_PER_FIELD }, () => random.pick(BAD_VALUES));
      for (const value of [...ALWAYS_TRIED, ...picked]) {
        if (!request)
          [request, before] = [await exampleRequest(name, world, caller), await footprint()];
        const spoilt = withValue(request, path, path[0] === 'body' ? value : inAddress(value));
        const { status, body } = await sendTo(world.people[caller], name, spoilt);
        const what = `${path.join('.')} = ${inAddress(value).slice(0, 40)}: ${JSON.stringify(body)}`;

        if (status < 300) {
          assert.doesNotMatch(JSON.stringify(body), /\\u0000|\\ud800|NaN\.|x{1000}/, what);
          request = null;
          continue;
        }
        assert.ok(status < 500 && (isRefusalCode(body.code) || body.code === 'no_route'), what);
        // The mark of a validator's own wording, which means nothing to a shopkeeper.
        assert.doesNotMatch(body.message, /^Invalid|^Too (big|small)|\[object/, what);
        assert.equal(await footprint(), before, what);
      }
    }
  });
}

test('the books still agree', () => assertBooksAgree(backend.db));
