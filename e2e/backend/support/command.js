import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CHECKOUT_BIN = fileURLToPath(new URL('../../../server/cli.js', import.meta.url));

/** The command sees only `env`, so that a developer's own DATABASE_URL is never touched. */
function launch(args, { env, cwd, bin = CHECKOUT_BIN } = {}) {
  const child = spawn(bin, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const killLeftover = () => child.kill('SIGKILL');
  process.setMaxListeners(0).on('exit', killLeftover);
  const ended = once(child, 'close').then(([code, signal]) => {
    process.off('exit', killLeftover);
    return { code, signal, output };
  });
  return { child, ended, output: () => output };
}

/** Runs `wholesale-billing ARGS` to its end, and gives `{ code, signal, output }`. */
export const runCommand = (args, options) => launch(args, options).ended;

/** Starts `wholesale-billing serve` on a free port. `stop` sends a signal and waits for the end. */
export async function startServe({ env, ...options }) {
  const { child, ended, output } = launch(['serve'], { env: { PORT: '0', ...env }, ...options });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const [, address] = /listening at ([^"]+)"/.exec(output()) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    ended.then(() => reject(new Error(`serve stopped before it listened:\n${output()}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    output,
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
