import { readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { createSecureContext } from 'node:tls';
import { field, invalidInput } from '@wholesale/rules';
import { z } from 'zod';

const DEFAULT_DATABASE_URL = 'sqlite:data/wholesale-billing.sqlite';

// A range of /0 would trust everyone.
const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'));

const wrongSetting = (name, problem) => invalidInput(`${name} ${problem}.`);

const valueOf = (env, name) => env[name]?.trim() || undefined;

const isLoopback = (host) =>
  /^(localhost|::1|\[::1\])$/i.test(host) || (isIPv4(host) && host.startsWith('127.'));

function wholeSetting(env, name, { min, max, fallback }) {
  const { data, error } = field
    .wholeNumber(name, min, max)
    .safeParse(valueOf(env, name) ?? fallback);
  if (error) throw invalidInput(error.issues[0].message);
  return data;
}

export function readDatabaseUrl(env) {
  const url = valueOf(env, 'DATABASE_URL') ?? DEFAULT_DATABASE_URL;
  if (/^sqlite:./.test(url) || (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url))) return url;
  throw wrongSetting('DATABASE_URL', 'must be sqlite:PATH, sqlite::memory: or postgres://…');
}

function readPem(env, name) {
  if (!valueOf(env, name)) throw wrongSetting(name, 'is missing: set both TLS_CERT and TLS_KEY');
  try {
    return readFileSync(valueOf(env, name));
  } catch (error) {
    throw wrongSetting(name, `must be the path of a readable PEM file (${error.code})`);
  }
}

function readTls(env) {
  if (!valueOf(env, 'TLS_CERT') && !valueOf(env, 'TLS_KEY')) return undefined;
  const tls = { cert: readPem(env, 'TLS_CERT'), key: readPem(env, 'TLS_KEY') };
  try {
    createSecureContext(tls);
  } catch (error) {
    throw wrongSetting('TLS_CERT and TLS_KEY', `are not a certificate and its key (${error.code})`);
  }
  return tls;
}

/** "true" trusts one proxy only. Trusting every hop would let a caller choose their own address. */
function readTrustProxy(env) {
  const value = valueOf(env, 'TRUST_PROXY')?.toLowerCase() ?? 'false';
  const hops = Number({ false: 0, true: 1 }[value] ?? value);
  if (Number.isInteger(hops) && hops >= 0) return hops > 0 && ((address, hop) => hop < hops);
  const addresses = value.split(',').map((address) => address.trim());
  if (proxyAddress.array().safeParse(addresses).success) return addresses;
  throw wrongSetting(
    'TRUST_PROXY',
    "must be true, the number of proxies, or the proxies' addresses",
  );
}

function readSmtp(env) {
  const url = valueOf(env, 'SMTP_URL');
  if (!url) return undefined;
  if (!/^smtps?:\/\/[^/?]/.test(url) || !URL.canParse(url)) {
    throw wrongSetting('SMTP_URL', 'must look like smtps://user:password@host:465');
  }
  const from = valueOf(env, 'MAIL_FROM');
  if (!from?.includes('@')) throw wrongSetting('MAIL_FROM', "must be the sender's email address");
  return { url, from };
}

function readSms(env) {
  const url = valueOf(env, 'SMS_WEBHOOK_URL');
  if (!url) return undefined;
  const { protocol, hostname, username, password } = URL.canParse(url) ? new URL(url) : {};
  if (protocol !== 'https:' && !(protocol === 'http:' && isLoopback(hostname))) {
    throw wrongSetting('SMS_WEBHOOK_URL', 'must be an https:// address, or http:// on loopback');
  }
  if (username || password) {
    throw wrongSetting('SMS_WEBHOOK_URL', 'cannot hold a password: use SMS_WEBHOOK_TOKEN');
  }
  const token = valueOf(env, 'SMS_WEBHOOK_TOKEN');
  if (token && /[^ -~]/.test(token)) {
    throw wrongSetting('SMS_WEBHOOK_TOKEN', 'must be one line of ASCII, as it is sent in a header');
  }
  return { url, token };
}

export const readSettings = (env) => ({
  host: valueOf(env, 'HOST') ?? '127.0.0.1',
  port: wholeSetting(env, 'PORT', { min: 0, max: 65535, fallback: 4000 }),
  rateLimitPerMinute: wholeSetting(env, 'RATE_LIMIT_PER_MINUTE', {
    min: 1,
    max: 1e9,
    fallback: 600,
  }),
  databaseUrl: readDatabaseUrl(env),
  tls: readTls(env),
  trustProxy: readTrustProxy(env),
  smtp: readSmtp(env),
  sms: readSms(env),
});

export function requireFitForProduction({ host, tls, trustProxy, smtp, sms }) {
  if (!isLoopback(host) && !tls && !trustProxy) {
    throw wrongSetting(
      'HOST',
      'is not loopback, so set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy',
    );
  }
  if (!smtp && !sms) {
    throw wrongSetting('SMTP_URL or SMS_WEBHOOK_URL', 'must be set, to send sign-in codes');
  }
}
