// The fault suites, in their short form or, with --full, whole.
import { spawnSync } from 'node:child_process';

const SUITES = ['e2e/faults/phones.test.js', 'e2e/faults/crash.test.js'];

const full = process.argv.includes('--full') && { FAULTS_FULL: '1' };
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...SUITES], {
  stdio: 'inherit',
  env: { ...process.env, ...full },
});
process.exit(status ?? 1);
