import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeName } from '../testing/route-table.js';
import { assertHas, backendForFile } from '../testing/suite.js';
import { routes } from './routes.js';

const backend = await backendForFile();
const { paths } = await backend.anonymous.get('/openapi.json');

const operations = new Map(
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`,
      operation,
    ]),
  ),
);
const bodyOf = (name) => operations.get(name).requestBody?.content['application/json'].schema;

test('every route is described, with a type for each field of its body', () => {
  assert.deepEqual([...operations.keys()].sort(), routes.map(routeName).sort());
  for (const route of routes) {
    const name = routeName(route);
    assert.ok(operations.get(name).summary, name);
    const fields = Object.entries(bodyOf(name)?.properties ?? {});
    assert.equal(fields.length > 0, Boolean(route.body), name);
    for (const [field, schema] of fields)
      assert.ok(schema.type ?? schema.anyOf, `${name} ${field}`);
  }
});

test('a request schema gives the required fields, choices and limits', () => {
  assertHas(bodyOf('POST /invoices'), {
    required: ['lines'],
    properties: {
      lines: { minItems: 1, maxItems: 500, items: { required: ['productId', 'qty'] } },
    },
  });
  assertHas(bodyOf('POST /products').properties, {
    name: { maxLength: 80 },
    unit: { enum: ['pcs', 'box', 'kg', 'ltr', 'pack'] },
    wholesalePrice: { description: 'Wholesale price: a decimal, up to ₹1 crore' },
  });
});

test('an operation gives its parameters, sign-in, content type and error shape', () => {
  const { parameters, security, responses } = operations.get('GET /reports/sales-register.csv');
  assertHas(parameters, [{ name: 'from' }, { name: 'to' }, { name: 'X-Business-Id' }]);
  assert.deepEqual(security, [{ session: [] }]);
  assert.match(Object.keys(responses[200].content).join(), /^text\/csv/);
  assertHas(responses.default.content['application/json'].schema, {
    required: ['code', 'message'],
  });
  assertHas(operations.get('GET /health'), { security: [], parameters: undefined });
});
