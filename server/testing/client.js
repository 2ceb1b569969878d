/**
 * Calls a backend over HTTP. `send` gives `{ status, headers, body }` whatever the outcome, while
 * `get`, `post`, `patch` and `delete` give the body and otherwise throw, with the `reply`.
 */
export function apiClient(url, { token, businessId, headers: extraHeaders } = {}) {
  async function send(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(businessId && { 'x-business-id': businessId }),
        ...extraHeaders,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  }

  const expectSuccess = (method) => async (path, body) => {
    const reply = await send(method, path, body);
    if (reply.status < 300) return reply.body;
    const failure = `${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`;
    throw Object.assign(new Error(failure), { reply });
  };
  const get = expectSuccess('GET');

  /** Every item of a list, following its cursor. */
  async function all(path) {
    const items = [];
    let cursor = '';
    do {
      const page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }

  return {
    token,
    send,
    get,
    all,
    post: expectSuccess('POST'),
    patch: expectSuccess('PATCH'),
    delete: expectSuccess('DELETE'),
  };
}
