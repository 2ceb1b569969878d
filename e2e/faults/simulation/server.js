import assert from 'node:assert/strict';

/**
 * The real backend, one request at a time. It also watches what the backend did, which the phones
 * may never hear of: the version at which each invoice was issued, and the ids that it refused.
 */
export function watchedServer(backend, log) {
  const issuedAt = new Map();
  const refusedIds = new Set();

  async function handle(url, { method, headers, body }) {
    const reply = await backend.app.inject({ method, url, headers, payload: body });
    const status = reply.statusCode;
    assert.ok(status < 500, `${method} ${url} answered ${status} to ${body}`);
    if (method !== 'GET') {
      const sent = JSON.parse(body ?? '{}');
      const answer = reply.json();
      if (answer.number && !issuedAt.has(answer.id)) issuedAt.set(answer.id, answer.version);
      if (status > 401) refusedIds.add(sent.id);
      const route = url.replace(/[0-9a-f-]{36}/, ':id');
      log('server', method, route, sent.id, status, answer.code ?? answer.number ?? answer.status);
    }
    return { status, headers: reply.headers, text: reply.body };
  }

  /** A request that no fault touches, with the reply's body. */
  async function call(method, url, token) {
    const { text } = await handle(url, { method, headers: { authorization: `Bearer ${token}` } });
    return JSON.parse(text);
  }

  return { handle, call, issuedAt, refusedIds };
}
