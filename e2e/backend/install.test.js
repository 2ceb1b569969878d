import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { name } from '../../server/package-info.js';
import { billOf } from '../../server/testing/shop.js';
import { deploy } from './support/deployment.js';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));

// Where SQLite has to be compiled, optimising it would be most of this test's time.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0' };

const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd, env })).stdout;

const manifestOf = async (folder) =>
  JSON.parse(await readFile(path.join(CHECKOUT, folder, 'package.json')));

/** What only the app or a developer needs. */
async function foreignLibraries() {
  const [root, app] = await Promise.all(['.', 'app'].map(manifestOf));
  const wanted = { ...root.devDependencies, ...app.dependencies, ...app.devDependencies };
  return Object.keys(wanted).filter((library) => !(library in root.dependencies));
}

test('the tarball installs outside the checkout, alone, and saves a bill', async (t) => {
  const project = await mkdtemp(path.join(tmpdir(), 'wholesale-install-'));
  t.after(() => rm(project, { recursive: true }));
  const packed = await npm(CHECKOUT, 'pack', '--json', '--pack-destination', project);
  const [{ filename, files }] = JSON.parse(packed);
  const strays = files.filter((file) =>
    /^(app|bench|e2e)\/|\.test\.js$|\/(testing|sample)\//.test(file.path),
  );
  assert.deepEqual(strays, []);

  const manifest = { private: true, allowScripts: { 'better-sqlite3': true } };
  await writeFile(path.join(project, 'package.json'), JSON.stringify(manifest));
  await npm(project, 'install', `./${filename}`);
  const installed = await readdir(path.join(project, 'node_modules'), { recursive: true });
  const isInstalled = (library) => installed.includes(path.join(library, 'package.json'));
  assert.ok(isInstalled('fastify'));
  assert.deepEqual((await foreignLibraries()).filter(isInstalled), []);

  const bin = path.join(project, 'node_modules/.bin', name);
  const { serve, assertCheckPasses } = await deploy(t, { bin });
  const { owner, product } = await (await serve()).openShop();
  const { number, total } = await owner.post('/invoices', billOf(product, 2));
  assert.match(number, /^BB\/\d\d-\d\d\/0001$/);
  assert.equal(total, '236.00');
  await assertCheckPasses();
});
