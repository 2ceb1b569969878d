import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readSettings, requireFitForProduction } from './settings.js';

const NOT_A_PEM = fileURLToPath(import.meta.url);
const SMS = { SMS_WEBHOOK_URL: 'https://sms.example/send' };

const fitness = (env) => () => requireFitForProduction(readSettings(env));

test('with nothing set, or only blanks, the defaults are private and local', () => {
  assert.deepEqual(readSettings({ HOST: ' ', PORT: '', DATABASE_URL: '', SMTP_URL: '' }), {
    host: '127.0.0.1',
    port: 4000,
    rateLimitPerMinute: 600,
    databaseUrl: 'sqlite:data/wholesale-billing.sqlite',
    tls: undefined,
    trustProxy: false,
    smtp: undefined,
    sms: undefined,
  });
});

const WRONG_SETTINGS = [
  ['PORT', { PORT: 'http' }],
  ['PORT', { PORT: '65536' }],
  ['PORT', { PORT: '40.5' }],
  ['RATE_LIMIT_PER_MINUTE', { RATE_LIMIT_PER_MINUTE: '0' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://shop:secret@db.example/bills' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://shop:secret@db.example:port/bills' }],
  ['DATABASE_URL', { DATABASE_URL: 'sqlite:' }],
  ['TLS_KEY', { TLS_CERT: NOT_A_PEM }],
  ['TLS_CERT', { TLS_KEY: NOT_A_PEM }],
  ['TLS_CERT', { TLS_CERT: 'missing.pem', TLS_KEY: NOT_A_PEM }],
  ['TLS_CERT and TLS_KEY', { TLS_CERT: NOT_A_PEM, TLS_KEY: NOT_A_PEM }],
  ['TRUST_PROXY', { TRUST_PROXY: 'yes' }],
  ['TRUST_PROXY', { TRUST_PROXY: '-1' }],
  ['TRUST_PROXY', { TRUST_PROXY: '192.0.2.0/33' }],
  ['TRUST_PROXY', { TRUST_PROXY: '0.0.0.0/0' }],
  ['SMTP_URL', { SMTP_URL: 'shop:secret@mail.example' }],
  ['SMTP_URL', { SMTP_URL: 'smtp://' }],
  ['MAIL_FROM', { SMTP_URL: 'smtps://shop:secret@mail.example' }],
  ['SMS_WEBHOOK_URL', { SMS_WEBHOOK_URL: 'sms.example/send' }],
  ['SMS_WEBHOOK_URL', { SMS_WEBHOOK_URL: 'http://sms.example/send?key=secret' }],
  ['SMS_WEBHOOK_URL', { SMS_WEBHOOK_URL: 'http://127.0.0.1.example/send' }],
  ['SMS_WEBHOOK_URL', { SMS_WEBHOOK_URL: 'https://shop:secret@sms.example/send' }],
  ['SMS_WEBHOOK_TOKEN', { ...SMS, SMS_WEBHOOK_TOKEN: 'secret\nkey' }],
];

test('a wrong setting is refused by name, and no password is repeated', () => {
  for (const [name, env] of WRONG_SETTINGS) {
    const message = new RegExp(`^${name} (?!.*secret)`);
    assert.throws(() => readSettings(env), { name: 'Refusal', message }, JSON.stringify(env));
  }
});

test('TRUST_PROXY trusts only as many hops, or only such addresses, as it names', () => {
  const trustedHops = (TRUST_PROXY) =>
    [0, 1, 2].filter((hop) => readSettings({ TRUST_PROXY }).trustProxy('192.0.2.1', hop));
  assert.deepEqual(trustedHops('TRUE'), [0]);
  assert.deepEqual(trustedHops('2'), [0, 1]);
  assert.deepEqual(readSettings({ TRUST_PROXY: '::1, 192.0.2.0/24' }).trustProxy, [
    '::1',
    '192.0.2.0/24',
  ]);
});

test('production refuses plain HTTP anywhere but on loopback', () => {
  for (const HOST of ['127.0.0.1', '127.8.0.1', 'localhost', '::1']) {
    assert.doesNotThrow(fitness({ ...SMS, HOST }));
  }
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', 'localhost.example']) {
    assert.throws(fitness({ ...SMS, HOST }), { message: /^HOST is not loopback/ });
    assert.throws(fitness({ ...SMS, HOST, TRUST_PROXY: 'false' }), { message: /^HOST/ });
    assert.doesNotThrow(fitness({ ...SMS, HOST, TRUST_PROXY: 'true' }));
  }
  const withCertificate = { ...readSettings({ ...SMS, HOST: '0.0.0.0' }), tls: {} };
  assert.doesNotThrow(() => requireFitForProduction(withCertificate));
});

test('production needs one way to send codes', () => {
  assert.throws(fitness({}), { message: /^SMTP_URL or SMS_WEBHOOK_URL must be set/ });
  assert.doesNotThrow(fitness({ SMTP_URL: 'smtps://mail.example', MAIL_FROM: 'a@mail.example' }));
});
