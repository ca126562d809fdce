import { LENGTHS } from '@solapa/contract';
import type { Database } from '../../database/connection';
import type { CatalogueImportResult } from '../import/importBooks';
import { upsertBooks } from '../import/upsertBooks';
import { listTags } from '../tags';
import { parseDumpLine, readLines, type DumpRecord } from './dumpFile';
import {
  assembleBook,
  isSpanishEdition,
  readAuthorIds,
  readWorkFacts,
  readWorkId,
} from './dumpRecords';
import { IdFilter } from './idFilter';
import { readReference, readText } from './recordFields';
import { createStaging, type Staging } from './staging';

const PROGRESS_INTERVAL_LINES = 250_000;

type Print = (line: string) => void;
type RecordType = 'edition' | 'work' | 'author';

/** Reads dump files given in any order. The first pass learns which record types each one holds. */
class DumpReader {
  brokenLineCount = 0;
  private readonly typesByFile = new Map<string, Set<string>>();

  constructor(
    private readonly filePaths: string[],
    private readonly print: Print,
  ) {}

  async *readRecords(type: RecordType): AsyncIterable<DumpRecord> {
    for (const filePath of this.filePaths) {
      const knownTypes = this.typesByFile.get(filePath);
      if (!knownTypes || knownTypes.has(type)) yield* this.readFile(filePath, type, !knownTypes);
    }
  }

  private async *readFile(filePath: string, type: RecordType, isFirstPass: boolean) {
    const types = new Set<string>();
    let lineCount = 0;
    for await (const line of readLines(filePath)) {
      if (++lineCount % PROGRESS_INTERVAL_LINES === 0)
        this.print(`${filePath}: ${lineCount} lines`);
      if (!line.trim()) continue;
      const lineType = /^\/type\/(edition|work|author)\t/.exec(line)?.[1];
      if (lineType) types.add(lineType);
      if (lineType !== type && !isFirstPass) continue;

      const record = parseDumpLine(line);
      if (!record && isFirstPass) this.brokenLineCount++;
      if (record && lineType === type) yield record;
    }
    this.typesByFile.set(filePath, types);
  }
}

async function stageRecords(reader: DumpReader, staging: Staging, print: Print) {
  const workIds = new IdFilter();
  const authorIds = new IdFilter();

  async function stagePart(
    workId: string,
    role: 'spanishEdition' | 'otherEdition' | 'work',
    record: DumpRecord,
  ) {
    const partAuthorIds = role === 'otherEdition' ? [] : readAuthorIds(record);
    workIds.add(workId);
    for (const authorId of partAuthorIds) authorIds.add(authorId);
    await staging.parts.add({
      work_id: workId,
      author_ids: partAuthorIds,
      facts: { role, ...readWorkFacts(record) },
    });
  }

  print('Step 1 of 5: Spanish editions');
  for await (const edition of reader.readRecords('edition')) {
    const workId = readWorkId(edition);
    if (workId && isSpanishEdition(edition)) await stagePart(workId, 'spanishEdition', edition);
  }
  print('Step 2 of 5: other editions of those works');
  for await (const edition of reader.readRecords('edition')) {
    const workId = readWorkId(edition);
    if (workId && workIds.mayContain(workId) && !isSpanishEdition(edition))
      await stagePart(workId, 'otherEdition', edition);
  }
  print('Step 3 of 5: works');
  for await (const work of reader.readRecords('work')) {
    const workId = readReference(work.key);
    if (workId && workIds.mayContain(workId)) await stagePart(workId, 'work', work);
  }
  print('Step 4 of 5: authors');
  for await (const author of reader.readRecords('author')) {
    const id = readReference(author.key);
    const name = readText(author.name, LENGTHS.author);
    if (id && name && authorIds.mayContain(id)) await staging.authors.add({ id, name });
  }
}

/** Adds the Spanish-language works of a dump. Existing books only gain values that they lack. */
export async function importOpenLibraryDump(
  db: Database,
  filePaths: string[],
  print: Print,
): Promise<CatalogueImportResult> {
  const knownGenres = new Set(
    (await listTags(db)).filter(tag => tag.kind === 'genre').map(tag => tag.id),
  );
  const reader = new DumpReader(filePaths, print);
  let incompleteWorkCount = 0;

  async function* assembleBatches(staging: Staging) {
    for await (const works of staging.readWorks()) {
      const books = works.flatMap(
        work => assembleBook(work.work_id, work.parts, knownGenres) ?? [],
      );
      incompleteWorkCount += works.length - books.length;
      yield books;
    }
  }

  const counts = await db.connection().execute(async connection => {
    const staging = await createStaging(connection);
    try {
      await stageRecords(reader, staging, print);
      print('Step 5 of 5: writing books');
      return await upsertBooks(db, assembleBatches(staging), 'keepExisting', count =>
        print(`${count} books`),
      );
    } finally {
      await staging.drop();
    }
  });
  print(
    `Skipped ${reader.brokenLineCount} broken lines and ${incompleteWorkCount} works without a title or a known author.`,
  );
  return { ...counts, skipped: reader.brokenLineCount + incompleteWorkCount };
}
