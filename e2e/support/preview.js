import { once } from 'node:events';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer, request } from 'node:http';
import path from 'node:path';

const BUILD = process.env.WEB_BUILD ?? path.join(import.meta.dirname, '../../build/web');
const TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

/** Serves the production web build on loopback, and passes every other path to the backend. */
export async function servePreview(backendUrl) {
  if (!existsSync(BUILD)) throw new Error('Build the app first: node scripts/export-app.js web');
  const server = createServer((incoming, outgoing) => {
    const { pathname } = new URL(incoming.url, backendUrl);
    const file = path.join(BUILD, pathname === '/' ? 'index.html' : pathname);
    if (statSync(file, { throwIfNoEntry: false })?.isFile()) {
      outgoing.setHeader('content-type', TYPES[path.extname(file)] ?? 'application/octet-stream');
      return createReadStream(file).pipe(outgoing);
    }
    const { method, headers } = incoming;
    const forwarded = request(backendUrl + incoming.url, { method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
