import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { openDatabase } from '../../server/db/open.js';
import { dumpDatabase } from '../../server/testing/database.js';
import { billOf } from '../../server/testing/shop.js';
import { gaplessNumbers } from './support/clerks.js';
import { deploy, OWNER_PHONE } from './support/deployment.js';

// Shorter than a connection's keep-alive, so that a stop which waits that out fails.
const STOPS_SOON = { timeout: 40_000 };

async function makeCertificate(cwd, name) {
  const command = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost
    -addext subjectAltName=IP:127.0.0.1 -out ${name}.crt -keyout ${name}.key`;
  await promisify(execFile)('openssl', command.split(/\s+/), { cwd });
  return { TLS_CERT: `${name}.crt`, TLS_KEY: `${name}.key` };
}

/** A bill whose headers the backend has read, on a connection that stays open after its reply. */
async function beginBill(url, { token }) {
  const request = http.request(`${url}/invoices`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

async function untilClosed({ anonymous }) {
  while (await anonymous.get('/health').catch(() => false)) await sleep(10);
}

test('a new backend holds no rows, in files that only their owner can read', async (t) => {
  const { serve, databaseFile } = await deploy(t);
  const server = await serve();
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:/);

  const dataFolder = path.dirname(databaseFile);
  const modeOf = async (file) => (await stat(path.join(dataFolder, file))).mode & 0o777;
  assert.equal(await modeOf('.'), 0o700);
  assert.deepEqual(
    await Promise.all((await readdir(dataFolder)).map(modeOf)),
    [0o600, 0o600, 0o600],
  );

  const db = openDatabase(`sqlite:${databaseFile}`);
  assert.deepEqual(await dumpDatabase(db).finally(() => db.destroy()), []);
});

test('HTTPS works with a certificate and its key, and with no other key', async (t) => {
  const { serve, run, folder } = await deploy(t);
  const settings = await makeCertificate(folder, 'own');
  const { url } = await serve(settings);

  const ca = await readFile(path.join(folder, settings.TLS_CERT));
  const [response] = await once(https.get(`${url}/health`, { ca }), 'response');
  assert.deepEqual(await json(response), { ok: true });
  assert.match(response.headers['strict-transport-security'], /max-age/);
  await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));

  const { TLS_KEY } = await makeCertificate(folder, 'other');
  const mismatched = await run(['serve'], { ...settings, TLS_KEY });
  assert.equal(mismatched.code, 1);
  assert.match(mismatched.output, /^TLS_CERT and TLS_KEY are not a certificate and its key/);
});

test('SIGTERM finishes the requests in hand, then closes the database', STOPS_SOON, async (t) => {
  const { serve, gateway, databaseFile } = await deploy(t);
  const server = await serve();
  const { owner, product } = await server.openShop();
  const bill = await beginBill(server.url, owner);
  const delivering = new Promise((resolve) => (gateway.answer = resolve));
  const asking = server.anonymous.post('/auth/request-code', { contact: OWNER_PHONE });
  const gatewayReply = await delivering;

  const stopping = server.stop('SIGTERM');
  await untilClosed(server);
  gatewayReply.end();
  assert.deepEqual(await asking, { sent: true });
  const [response] = await once(bill.end(JSON.stringify(billOf(product, 1))), 'response');
  const { id, number } = await json(response);

  assert.equal((await stopping).code, 0);
  assert.deepEqual(await readdir(path.dirname(databaseFile)), [path.basename(databaseFile)]);
  assert.deepEqual(await gaplessNumbers((await serve()).url, owner), new Map([[id, number]]));
});

test('a phone that never finishes its request cannot hold up the stop', STOPS_SOON, async (t) => {
  const server = await (await deploy(t)).serve();
  const stalled = await beginBill(server.url, (await server.openShop()).owner);
  const cutOff = once(stalled, 'error');
  assert.equal((await server.stop('SIGINT')).code, 0);
  assert.equal((await cutOff)[0].code, 'ECONNRESET');
});
