import { hashSecret } from '@solapa/backend/accounts/passwords';
import { createSession } from '@solapa/backend/accounts/sessions';
import { createBookRecord } from '@solapa/backend/catalogue/bookRecord';
import { insertBooks } from '@solapa/backend/catalogue/bookStore';
import { toReaderSearchWords } from '@solapa/backend/readers/readerSearch';
import { CompiledQuery } from 'kysely';
import { createClient } from './apiClient';

export const PASSWORD = 'contraseña de prueba';
export const TODAY = '2026-06-15';

const passwordHash = hashSecret(PASSWORD);

/** Factories that write straight to `db`, and clients for the backend at `url`. */
export function createFixtures(db, url) {
  let sequence = 0;

  async function createReader({
    username = `lector_${++sequence}`,
    displayName = username,
    isModerator = false,
  } = {}) {
    const email = `${username}@example.test`;
    const user = await db
      .insertInto('users')
      .values({
        email,
        username,
        display_name: displayName,
        search_words: toReaderSearchWords(username, displayName),
        password_hash: await passwordHash,
        is_moderator: isModerator,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return {
      id: user.id,
      email,
      username,
      displayName,
      ...createClient(url, await createSession(db, user)),
    };
  }

  const createBooks = list =>
    insertBooks(
      db,
      list.map(values =>
        createBookRecord({ title: `Libro ${++sequence}`, authors: ['Ana Autora'], ...values }),
      ),
    );
  const createBook = async (values = {}) => (await createBooks([values]))[0];

  async function createDebate(author, values = {}) {
    const book = await createBook();
    return author.post(`/books/${book.id}/debates`, {
      question: '¿Qué les pareció el final?',
      ...values,
    });
  }

  const createReaders = count => Promise.all(Array.from({ length: count }, () => createReader()));

  /** Files the three reports that hide `content`, and returns them. */
  async function hideByReports(content) {
    const report = { contentType: content.kind, contentId: content.id, reason: 'Spam' };
    return Promise.all((await createReaders(3)).map(reader => reader.post('/reports', report)));
  }

  return {
    url,
    db,
    visitor: createClient(url),
    query: async (text, values = []) =>
      (await db.executeQuery(CompiledQuery.raw(text, values))).rows,
    createReader,
    createReaders,
    createBook,
    createBooks,
    createDebate,
    hideByReports,
  };
}
