import type { Database } from '../../database/connection';
import { splitIntoBatches } from '../../database/rows';
import { listTags } from '../tags';
import { WorkIndex } from '../workIndex';
import { readCatalogueCsv } from './catalogueCsv';
import { foldEditions } from './foldEditions';
import { UPSERT_BATCH_SIZE, upsertBooks, type UpsertCounts } from './upsertBooks';

export interface CatalogueImportResult extends UpsertCounts {
  skipped: number;
}

export async function importBooks(
  db: Database,
  bytes: Uint8Array,
  print: (line: string) => void,
): Promise<CatalogueImportResult> {
  const { records, skippedRows, droppedValues } = readCatalogueCsv(bytes, await listTags(db));
  for (const { line, message } of droppedValues) print(`line ${line}: ${message}`);
  for (const { line, message } of skippedRows) print(`line ${line} skipped: ${message}`);

  // Folding the whole file first keeps a work's editions from overwriting each other on every run.
  const works = foldEditions(new WorkIndex(), records, 'keepExisting');
  const counts = await upsertBooks(
    db,
    splitIntoBatches(works, UPSERT_BATCH_SIZE),
    'preferIncoming',
    count => print(`${count} of ${works.length} books`),
  );
  return { ...counts, skipped: skippedRows.length };
}
