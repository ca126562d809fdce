// Dump records are joined in temporary tables, so memory does not grow with the dump.
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { WorkFacts, WorkPart } from './dumpRecords';

const BATCH_SIZE = 1000;

interface StagedPart {
  work_id: string;
  author_ids: string[];
  facts: WorkFacts & Pick<WorkPart, 'role'>;
}

interface StagedAuthor {
  id: string;
  name: string;
}

class StagingTable<Row> {
  private rows: Row[] = [];

  constructor(
    private readonly connection: Database,
    private readonly name: string,
  ) {}

  async add(row: Row): Promise<void> {
    this.rows.push(row);
    if (this.rows.length >= BATCH_SIZE) await this.flush();
  }

  async flush(): Promise<void> {
    const table = sql.table(this.name);
    const json = JSON.stringify(this.rows.splice(0));
    await sql`insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${json})`.execute(
      this.connection,
    );
  }
}

/** `connection` must be a single connection, since temporary tables belong to one. */
export async function createStaging(connection: Database) {
  await sql`create temp table staged_parts (work_id text, author_ids text[], facts jsonb)`.execute(
    connection,
  );
  await sql`create temp table staged_authors (id text, name text)`.execute(connection);
  const parts = new StagingTable<StagedPart>(connection, 'staged_parts');
  const authors = new StagingTable<StagedAuthor>(connection, 'staged_authors');

  async function* readWorks(): AsyncIterable<{ work_id: string; parts: WorkPart[] }[]> {
    await parts.flush();
    await authors.flush();
    await sql`create index on staged_parts (work_id)`.execute(connection);
    await sql`create index on staged_authors (id)`.execute(connection);
    await sql`analyze staged_parts, staged_authors`.execute(connection);

    let lastWorkId: string | undefined = '';
    while (lastWorkId !== undefined) {
      const works = await selectWorksAfter(lastWorkId);
      if (works.length > 0) yield works;
      lastWorkId = works.at(-1)?.work_id;
    }
  }

  async function selectWorksAfter(workId: string) {
    const { rows } = await sql<{ work_id: string; parts: WorkPart[] }>`
      select work_id, jsonb_agg(facts || jsonb_build_object('authors', array(
        select name from staged_authors where id = any(author_ids)
        order by array_position(author_ids, id)
      )) order by (facts->>'year')::int, facts) as parts
      from staged_parts where work_id > ${workId}
      group by work_id order by work_id limit ${sql.lit(BATCH_SIZE)}`.execute(connection);
    return rows;
  }

  async function drop() {
    await sql`drop table staged_parts, staged_authors`.execute(connection);
  }

  return { parts, authors, readWorks, drop };
}

export type Staging = Awaited<ReturnType<typeof createStaging>>;
