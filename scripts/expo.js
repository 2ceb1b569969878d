import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in the app's folder. Offline, it needs no account and calls no service. */
export const runExpo = (args, env) =>
  spawn(process.execPath, [cli, ...args], {
    cwd: new URL('../app', import.meta.url),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
