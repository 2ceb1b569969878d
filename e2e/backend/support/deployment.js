import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { apiClient } from '../../../server/testing/client.js';
import { openStockedShop } from '../../../server/testing/shop.js';
import { runCommand, startServe } from './command.js';

export const OWNER_PHONE = '9876543210';

/** Stands in for the operator's gateway. `answer` can be replaced, to delay or fail a message. */
async function startSmsGateway(t) {
  const gateway = { messages: [], answer: (response) => response.end() };
  const server = createServer(async (request, response) => {
    gateway.messages.push(await json(request));
    gateway.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(gateway, { url: `http://127.0.0.1:${server.address().port}` });
}

/**
 * What an operator has, until the test ends: an empty `folder` to run the command in, and an SMS
 * gateway. The settings given to `run` and `serve` are added to `env`.
 */
export async function deploy(t, { env, bin } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'wholesale-billing-'));
  const gateway = await startSmsGateway(t);
  const started = [];
  t.after(async () => {
    await Promise.all(started.map((server) => server.stop('SIGKILL')));
    await rm(folder, { recursive: true });
  });
  const base = { SMS_WEBHOOK_URL: gateway.url, RATE_LIMIT_PER_MINUTE: '1000000', ...env };
  const optionsWith = (settings) => ({ bin, cwd: folder, env: { ...base, ...settings } });
  const run = (args, settings) => runCommand(args, optionsWith(settings));

  async function serve(settings) {
    const server = await startServe(optionsWith(settings));
    started.push(server);
    const anonymous = apiClient(server.url);
    async function signIn(contact) {
      await anonymous.post('/auth/request-code', { contact });
      const { code } = gateway.messages.at(-1);
      return apiClient(server.url, await anonymous.post('/auth/verify', { contact, code }));
    }
    const business = { ownerContact: OWNER_PHONE };
    const openShop = () =>
      openStockedShop({ signIn }, { business, product: { openingStock: 10_00_000 } });
    return { ...server, anonymous, signIn, openShop };
  }

  async function assertCheckPasses(settings) {
    const { code, output } = await run(['check'], settings);
    assert.equal(code, 0, output);
    return output;
  }

  const databaseFile = path.join(folder, 'data/wholesale-billing.sqlite');
  return { folder, databaseFile, gateway, run, serve, assertCheckPasses };
}
