import { existsSync, renameSync, rmSync } from 'node:fs';
import { invalidInput } from '@wholesale/rules';
import { sql } from 'kysely';
import { createPrivateFile } from '../db/sqlite.js';

/** One snapshot, taken while the backend writes. A file that has the final name is complete. */
export async function backUp(db, file) {
  if (existsSync(file)) throw invalidInput(`${file} already exists. Choose a new name.`);
  const partial = `${file}.partial`;
  try {
    createPrivateFile(partial, 'w');
    await sql`vacuum into ${partial}`.execute(db);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}
