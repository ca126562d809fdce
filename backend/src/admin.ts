import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SolapaError } from '@solapa/contract';
import { sql } from 'kysely';
import { appointModerator } from './accounts/account';
import { importBooks, type CatalogueImportResult } from './catalogue/import/importBooks';
import { importOpenLibraryDump } from './catalogue/openLibrary/importDump';
import { openDatabase, type Database } from './database/connection';
import { shelveWaitingBooks } from './library/transfer/waitingBooks';
import { exitWithError, OperatorError } from './operatorError';
import { readDatabaseUrl } from './settings';

const USAGE = `Usage: npm run admin -- COMMAND

  import-books FILE.csv        Add or update catalogue books.
  import-openlibrary FILE...   Add the Spanish-language works in Open Library's editions,
                               works and authors dumps, given in any order.
  make-moderator USERNAME      Appoint a moderator.`;

/** npm runs scripts from the project root and reports the caller's directory in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

async function finishImport(
  db: Database,
  { added, updated, unchanged, skipped }: CatalogueImportResult,
) {
  if (added + updated > 0) await sql`analyze books, book_isbns, search_words`.execute(db);
  await shelveWaitingBooks(db);
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped.`);
}

async function runBookImport(db: Database, file: string) {
  const bytes = await readFile(resolveArgumentPath(file)).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${file}: ${error.message}.`);
  });
  await finishImport(db, await importBooks(db, bytes, console.log));
}

async function runDumpImport(db: Database, files: string[]) {
  await finishImport(
    db,
    await importOpenLibraryDump(db, files.map(resolveArgumentPath), console.log),
  );
}

async function runAppointment(db: Database, username: string) {
  if (!(await appointModerator(db, username)))
    throw new OperatorError(`No reader has the username "${username}".`);
  console.log(`${username} is now a moderator.`);
}

function parseCommand([name, ...operands]: string[]): (db: Database) => Promise<void> {
  const onlyOperand = operands.length === 1 ? operands[0] : undefined;
  if (name === 'import-books' && onlyOperand) return db => runBookImport(db, onlyOperand);
  if (name === 'import-openlibrary' && operands.length > 0)
    return db => runDumpImport(db, operands);
  if (name === 'make-moderator' && onlyOperand) return db => runAppointment(db, onlyOperand);
  throw new OperatorError(USAGE);
}

async function runCommand() {
  const command = parseCommand(process.argv.slice(2));
  const { db } = await openDatabase(readDatabaseUrl(process.env));
  await command(db).finally(() => db.destroy());
}

runCommand().catch((error: unknown) =>
  exitWithError(error instanceof SolapaError ? new OperatorError(error.message) : error),
);
