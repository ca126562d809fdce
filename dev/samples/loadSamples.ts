import { readFile } from 'node:fs/promises';
import { appointModerator, updateAccount } from '@solapa/backend/accounts/account';
import { signUp } from '@solapa/backend/accounts/credentials';
import { authenticateToken } from '@solapa/backend/accounts/sessions';
import { importBooks } from '@solapa/backend/catalogue/import/importBooks';
import { createBookContent } from '@solapa/backend/content/contentWrites';
import type { Database } from '@solapa/backend/database/connection';
import { requireFound } from '@solapa/backend/database/rows';
import { createAnswer } from '@solapa/backend/debates/createAnswer';
import type { Caller } from '@solapa/backend/http/route';
import { followBook, followReader } from '@solapa/backend/readers/follows';
import { createSuggestion } from '@solapa/backend/suggestions/suggestions';
import { sql } from 'kysely';
import {
  BOOK_TEXTS,
  DEBATES,
  NEWEST_DEBATE,
  READERS,
  SAMPLE_PASSWORD,
  type SampleDebate,
  type Username,
} from './community';
import { fillLibraries } from './libraries';
import type { SampleContext } from './sampleContext';

const STARTER_CATALOGUE = new URL('../../catalogue/starter.csv', import.meta.url);

async function createReaders(db: Database): Promise<Record<Username, Caller>> {
  const callers: Record<string, Caller> = {};
  for (const [username, profile] of Object.entries(READERS)) {
    const { token } = await signUp(db, {
      username,
      email: `${username}@solapa.test`,
      password: SAMPLE_PASSWORD,
    });
    callers[username] = await authenticateToken(db, token);
    await updateAccount(db, callers[username], { ...profile, libraryPublic: username !== 'bruno' });
  }
  await appointModerator(db, 'paula');
  return callers;
}

async function createBookTexts({ db, readers, getBookId }: SampleContext) {
  for (const { author, title, ...fields } of BOOK_TEXTS) {
    await createBookContent(db, readers[author], {
      kind: fields.stars ? 'review' : 'post',
      bookId: getBookId(title),
      fields,
      idempotencyKey: null,
    });
  }
}

async function createDebates({ db, readers, getBookId }: SampleContext, debates: SampleDebate[]) {
  for (const { author, title, answers, ...fields } of debates) {
    const debate = await createBookContent(db, readers[author], {
      kind: 'debate',
      bookId: getBookId(title),
      fields,
      idempotencyKey: null,
    });
    const answerIds: string[] = [];
    for (const { author: answerer, replyToIndex = -1, ...text } of answers) {
      const answer = await createAnswer(db, readers[answerer], {
        debateId: debate.id,
        fields: { ...text, replyToId: answerIds[replyToIndex] },
        idempotencyKey: null,
      });
      answerIds.push(answer.id);
    }
  }
}

async function createFollows({ db, readers, getBookId }: SampleContext) {
  for (const username of ['malena', 'tomas', 'ines', 'ximena'] as const)
    await followReader(db, readers.lucia, readers[username].id);
  for (const username of ['camila', 'ines'] as const)
    await followReader(db, readers[username], readers.lucia.id);
  await followBook(db, readers.lucia, getBookId('Alas de sangre'));
}

/** Moves content and activities into the past, keeping their order. */
async function spreadOverTime(db: Database) {
  await sql`
    with activity as (
      update activities
      set created_at = now() - interval '23 minutes' * ((select max(id) + 1 from activities) - id)
      returning content_id, created_at
    )
    update contents set created_at = activity.created_at from activity where id = content_id
  `.execute(db);
  await sql`
    update contents d set last_activity_at =
      (select max(created_at) from contents where d.id in (id, debate_id))`.execute(db);
}

/** Does nothing if the database has any reader. */
export async function loadSamplesOnce(db: Database): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

  await importBooks(db, await readFile(STARTER_CATALOGUE), () => undefined);
  const books = await db.selectFrom('books').select(['id', 'title']).orderBy('id').execute();
  const context: SampleContext = {
    db,
    readers: await createReaders(db),
    bookIds: books.map(book => book.id),
    getBookId: title => requireFound(books.find(book => book.title === title)).id,
  };
  await createFollows(context);
  await fillLibraries(context);
  await createDebates(context, DEBATES);
  await createBookTexts(context);
  await createDebates(context, [NEWEST_DEBATE]);
  await spreadOverTime(db);
  await createSuggestion(
    db,
    context.readers.camila,
    {
      title: 'Inventario de mareas',
      authors: ['Bruno Alcaraz'],
      note: 'Lo leemos este mes en mi club.',
    },
    null,
  );
}
