import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { SMTPServer } from 'smtp-server';
import { billOf } from '../../server/testing/shop.js';
import { deploy, OWNER_PHONE } from './support/deployment.js';

/** Stops the backend, and gives its log entries after looking for each secret in them. */
async function logWithout(server, secrets) {
  const lines = (await server.stop()).output.trim().split('\n');
  // The time and the process id could match a code by chance.
  const entries = lines.map((line) => JSON.parse(line)).map(({ time, pid, ...entry }) => entry);
  for (const secret of secrets) assert.ok(!JSON.stringify(entries).includes(secret), secret);
  return entries;
}

const errorCodes = (entries) => entries.filter((entry) => entry.err).map((entry) => entry.err.code);

test("a day's work logs routes and statuses, and nothing that was sent", async (t) => {
  const { serve, gateway } = await deploy(t);
  const server = await serve();
  const { owner, product, customer } = await server.openShop();
  const invoice = await owner.post('/invoices', billOf(product, 7, { partyId: customer.id }));
  const invite = await owner.post('/invites', { role: 'staff' });
  await owner.get(`/invites/${invite.code}`);
  await owner.get(`/invoices/${invoice.id}`);
  await owner.get('/invoices?search=Ganesh');
  await owner.get('/reports/sales-register.csv');
  await owner.send('GET', `/no-such-route/${OWNER_PHONE}`);
  await owner.send('GET', `/invoices/${OWNER_PHONE}%zz`);
  await owner.send('POST', '/parties', { name: 'Ganesh', phone: `${OWNER_PHONE}99` });
  const unreadable = {
    body: '{"contact": Ganesh',
    headers: { 'content-type': 'application/json' },
  };
  await fetch(`${server.url}/auth/verify`, { method: 'POST', ...unreadable });

  const entries = await logWithout(server, [
    ...[owner.token, gateway.messages[0].code, invite.code, OWNER_PHONE, 'Ganesh'],
    ...[product.name, invoice.id, invoice.number, invoice.total, invoice.seller.gstin],
  ]);
  assert.equal(entries.find((entry) => entry.req?.route === '/invites/:code').status, 200);
});

test('a failed delivery is logged without the contact or the code', async (t) => {
  const smtp = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) => done(new Error(`No mailbox for ${address}`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const { serve, gateway } = await deploy(t);
  gateway.answer = (response) => response.writeHead(502).end(JSON.stringify(gateway.messages));
  const server = await serve({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'codes@example.com',
    SMS_WEBHOOK_TOKEN: 'gateway-key',
  });

  const contacts = [OWNER_PHONE, 'asha@example.com'];
  for (const contact of contacts) {
    const { status } = await server.anonymous.send('POST', '/auth/request-code', { contact });
    assert.equal(status, 503);
  }
  const entries = await logWithout(server, [...contacts, gateway.messages[0].code, 'gateway-key']);
  assert.deepEqual(errorCodes(entries), ['HTTP_502', 'EENVELOPE']);
});

test('a failed query is logged without the values that its error quotes', async (t) => {
  const { serve, databaseFile } = await deploy(t);
  const server = await serve();
  const { owner, product, customer } = await server.openShop();
  new Database(databaseFile)
    .exec(
      `create trigger quote_the_buyer before insert on invoices
       begin select raise(abort, 'Cannot store ' || new.buyer_name); end`,
    )
    .close();

  const reply = await owner.send('POST', '/invoices', billOf(product, 1, { partyId: customer.id }));
  assert.equal(reply.status, 500);
  assert.doesNotMatch(reply.body.message, /Cannot store/);
  const entries = await logWithout(server, [customer.name]);
  assert.deepEqual(errorCodes(entries), ['SQLITE_CONSTRAINT_TRIGGER']);
});
