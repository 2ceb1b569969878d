import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// Otherwise Chromium calls Google's hosts at every start.
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium() {
  const program = process.env.CHROMIUM || 'chromium';
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = folders.map((folder) => path.resolve(folder, program)).find(existsSync);
  if (found) return found;
  throw new Error(
    `${program} was not found. Install chromium (apt install chromium), or set CHROMIUM to its full path.`,
  );
}

export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: QUIET_FLAGS });
