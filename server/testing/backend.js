import { ensureUser, startSession } from '../auth/sessions.js';
import { startBackend } from '../backend.js';
import { readSettings } from '../settings.js';
import { apiClient } from './client.js';
import { emptyDatabaseUrl } from './database.js';

/**
 * The real backend on a loopback port, on an empty database unless `env` names another. Codes
 * go to `codes`, by contact, and `setTime` stops its clock at an ISO timestamp.
 */
export async function startTestBackend({ env, ...options } = {}) {
  const DATABASE_URL = env?.DATABASE_URL ?? (await emptyDatabaseUrl());
  const defaults = { DATABASE_URL, PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000' };
  const codes = new Map();
  const keepCode = async ({ to, code }) => void codes.set(to, code);
  let stoppedAt = null;
  const { clock = () => stoppedAt ?? Date.now() } = options;

  const backend = await startBackend(readSettings({ ...defaults, ...env }), {
    delivery: { email: keepCode, sms: keepCode },
    ...options,
    clock,
  });
  return {
    ...backend,
    clock,
    codes,
    setTime: (timestamp) => void (stoppedAt = Date.parse(timestamp)),
    anonymous: apiClient(backend.url),
    /** A signed-in client. It skips the code, as one address may ask for only so many. */
    async signIn(contact, businessId) {
      const token = await startSession(backend.db, await ensureUser(backend.db, contact), clock());
      return { ...apiClient(backend.url, { token, businessId }), contact };
    },
  };
}
