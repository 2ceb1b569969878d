import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { version } from '../../server/package-info.js';
import { deploy } from './support/deployment.js';

const SETTING_NAMES = `HOST PORT DATABASE_URL TLS_CERT TLS_KEY TRUST_PROXY SMTP_URL MAIL_FROM
  SMS_WEBHOOK_URL SMS_WEBHOOK_TOKEN RATE_LIMIT_PER_MINUTE`.split(/\s+/);

/** One line and no stack trace. */
function assertStopped({ code, output }, message) {
  assert.equal(code, 1, output);
  assert.match(output, message);
  assert.equal(output.trim().split('\n').length, 1, output);
}

test('--help names every command and setting, and --version gives the version', async (t) => {
  const { run } = await deploy(t);
  const help = await run(['--help']);
  assert.equal(help.code, 0);
  for (const word of ['serve', 'check', 'backup', 'raise-number', ...SETTING_NAMES]) {
    assert.match(help.output, new RegExp(`\\b${word}\\b`));
  }
  assert.deepEqual(await run(['--version']), { code: 0, signal: null, output: `${version}\n` });
});

test('a wrong command or argument is refused', async (t) => {
  const { run } = await deploy(t);
  assertStopped(await run(['launch']), /unknown command 'launch'/);
  assertStopped(await run(['backup']), /missing required argument 'FILE'/);
  assertStopped(await run(['raise-number', 'id', 'soon']), /^NEXT must be a number/);
  assertStopped(await run(['raise-number', 'id', '5', '--year', '26-28']), /^--year/);
});

test('a wrong setting stops serve by name, before it makes a database', async (t) => {
  const { run, folder } = await deploy(t);
  assertStopped(await run(['serve'], { PORT: 'eighty' }), /^PORT/);
  assertStopped(await run(['serve'], { SMS_WEBHOOK_URL: '' }), /^SMTP_URL or SMS_WEBHOOK_URL/);
  // With no way to send codes either, so that it would not listen even if this guard failed.
  const exposed = { HOST: '0.0.0.0', SMS_WEBHOOK_URL: '' };
  assertStopped(await run(['serve'], exposed), /^HOST is not loopback.*TLS_CERT.*TRUST_PROXY/);
  assert.deepEqual(await readdir(folder), []);
});

test('a setting that fails only when it is used is named too', async (t) => {
  const { run, serve, folder } = await deploy(t);
  const first = await serve();
  const { port } = new URL(first.url);
  assertStopped(await run(['serve'], { PORT: port }), /^HOST and PORT: .*EADDRINUSE/);

  await writeFile(path.join(folder, 'notes.txt'), 'Not a database. '.repeat(100));
  const withDatabase = (DATABASE_URL) => run(['serve'], { DATABASE_URL });
  assertStopped(await withDatabase('sqlite:notes.txt'), /^DATABASE_URL: file is not a database/);
  assertStopped(await withDatabase('sqlite:notes.txt/bills.sqlite'), /^DATABASE_URL: /);

  await first.stop();
  const down = await withDatabase(`postgres://shop:secret@127.0.0.1:${port}/bills`);
  assertStopped(down, /^DATABASE_URL: (?!.*secret).*ECONNREFUSED/);
});

test('check and backup refuse a database that is missing or not ours', async (t) => {
  const { run, folder } = await deploy(t);
  assertStopped(await run(['check']), /^DATABASE_URL: no database is at data/);
  assertStopped(await run(['backup', 'copy.sqlite']), /^DATABASE_URL: no database/);
  assert.deepEqual(await readdir(folder), []);

  await writeFile(path.join(folder, 'empty.sqlite'), '');
  assertStopped(await run(['check'], { DATABASE_URL: 'sqlite:empty.sqlite' }), /^DATABASE_URL: /);
  const onPostgres = { DATABASE_URL: 'postgres:///bills?host=./none' };
  assertStopped(await run(['backup', 'copy.sqlite'], onPostgres), /pg_dump/);
});
