#!/usr/bin/env node
import { formatFinancialYear, invalidInput, readDecimal, Refusal } from '@wholesale/rules';
import { program } from 'commander';
import { openExisting, startBackend } from './backend.js';
import { sqlitePath } from './db/open.js';
import { backUp } from './maintenance/backup.js';
import { checkDatabase } from './maintenance/check.js';
import { resumeAfterRestore } from './maintenance/restore.js';
import { description, name, version } from './package-info.js';
import { readDatabaseUrl, readSettings, requireFitForProduction } from './settings.js';

const SETTINGS_HELP = `
Settings, from the environment:
  HOST, PORT                          where to listen (127.0.0.1, 4000)
  DATABASE_URL                        sqlite:PATH or postgres://… (a file under ./data)
  TLS_CERT, TLS_KEY, TRUST_PROXY      HTTPS, needed for any HOST but loopback
  SMTP_URL, MAIL_FROM                 sign-in codes by email
  SMS_WEBHOOK_URL, SMS_WEBHOOK_TOKEN  sign-in codes by SMS
  RATE_LIMIT_PER_MINUTE               requests per user (600)`;

async function serve() {
  const settings = readSettings(process.env);
  requireFitForProduction(settings);
  const starting = startBackend(settings, { logStream: process.stdout });
  const stop = async () => (await starting).stop();
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, stop);
  await starting;
}

async function withExistingDatabase(work) {
  const db = await openExisting(readDatabaseUrl(process.env));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function check() {
  const audits = await withExistingDatabase(checkDatabase);
  for (const { id, name: businessName, jumps, faults } of audits) {
    console.log(`${faults.length > 0 ? 'MISMATCH' : 'ok'}  ${id}  ${businessName}`);
    for (const line of [...jumps, ...faults]) console.log(`  ${line}`);
  }
  const mismatches = audits.flatMap((audit) => audit.faults).length;
  console.log(`Businesses: ${audits.length}. Mismatches: ${mismatches}.`);
  if (mismatches > 0) process.exitCode = 1;
}

async function backup(file) {
  if (!sqlitePath(readDatabaseUrl(process.env))) {
    throw invalidInput('DATABASE_URL is PostgreSQL. Back that up with pg_dump.');
  }
  await withExistingDatabase((db) => backUp(db, file));
  console.log(`Backed up to ${file}.`);
}

function readYear(typed) {
  const year = 2000 + Number(typed.slice(0, 2));
  if (formatFinancialYear(year) !== typed) throw invalidInput('--year must look like 26-27.');
  return year;
}

async function raiseNumber(businessId, next, { year }) {
  const nextNo = readDecimal(next, 0, 'NEXT');
  const number = await withExistingDatabase((db) =>
    resumeAfterRestore({ db, clock: Date.now }, { businessId, nextNo, year }),
  );
  console.log(`The next invoice is ${number}.`);
}

program.name(name).description(description).version(version).addHelpText('after', SETTINGS_HELP);
program.command('serve').description('migrate the database and run the backend').action(serve);
program.command('check').description('audit numbers, totals, stock and balances').action(check);
program
  .command('backup <FILE>')
  .description('copy the SQLite database while it serves')
  .action(backup);
program
  .command('raise-number <BUSINESS_ID> <NEXT>')
  .description('after a restore, skip the invoice numbers already printed')
  .option('--year <YY-YY>', 'the financial year, if not the current one', readYear)
  .action(raiseNumber);

await program.parseAsync().catch((error) => {
  // A refusal, a full disk or a missing folder is the operator's to mend, and needs no stack trace.
  if (!(error instanceof Refusal) && !error.syscall && error.name !== 'SqliteError') throw error;
  program.error(error.message);
});
