import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...versions.sort((a, b) => b - a).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (folder) return folder;
  throw new Error("PostgreSQL's initdb was not found. Install it: apt-get install postgresql");
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid?.() !== 0) return null;
  const idOf = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * A throwaway cluster on loopback, with PostgreSQL's default durability unless `settings` says
 * otherwise. `restart` drops every connection, and `stop` also removes its files.
 */
export async function startPostgres(settings) {
  const binaries = findBinaries();
  const owner = await clusterOwner();
  const folder = await mkdtemp(join(tmpdir(), 'wholesale-postgres-'));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const tool = (name, ...args) =>
    run(join(binaries, name), ['--pgdata', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
    });

  const port = await freePort();
  const listening = { port, listen_addresses: '127.0.0.1', unix_socket_directories: folder };
  const options = Object.entries({ ...listening, ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const control = (action) =>
    tool('pg_ctl', action, '--wait', '--log', join(folder, 'log'), '--options', options);
  const removeFiles = () => rm(folder, { recursive: true, force: true });

  try {
    const asPostgres = ['--username=postgres', '--auth=trust'];
    await tool('initdb', ...asPostgres, '--encoding=UTF8', '--no-locale', '--no-sync');
    await control('start');
  } catch (error) {
    await removeFiles();
    throw error;
  }
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    stop: () => control('stop').finally(removeFiles),
  };
}
