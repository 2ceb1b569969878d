// Builds the app's production bundle for each platform named, into build/PLATFORM.
import { once } from 'node:events';
import { runExpo } from './expo.js';

for (const platform of process.argv.slice(2)) {
  // Hermes's compiler ships for x64 Linux only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const args = [
    'export',
    '--platform',
    platform,
    '--output-dir',
    `../build/${platform}`,
    ...bytecode,
  ];
  const [status] = await once(runExpo(args, { API_URL: '', SENTRY_DSN: '' }), 'exit');
  if (status !== 0) process.exit(status ?? 1);
}
