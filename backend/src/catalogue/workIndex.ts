import type { BookRecord } from './bookRecord';
import { haveSameAuthorAndVolume, toTitleKey, type WorkIdentity } from './workIdentity';

/** An in-memory index of books by what identifies a work. */
export class WorkIndex<Book extends BookRecord> {
  private readonly booksByIdentifier = new Map<string, Book>();
  private readonly booksByTitleKey = new Map<string, Set<Book>>();

  constructor(books: Book[] = []) {
    for (const book of books) this.add(book);
  }

  /** Call it again after `book` gains an ISBN, an external id or an original title. */
  add(book: Book): void {
    for (const identifier of [...book.isbns, book.externalId]) {
      if (identifier) this.booksByIdentifier.set(identifier, book);
    }
    for (const title of [book.title, book.originalTitle]) {
      if (!title) continue;
      const key = toTitleKey(title);
      this.booksByTitleKey.set(key, (this.booksByTitleKey.get(key) ?? new Set<Book>()).add(book));
    }
  }

  /** The book with the first known of `identifiers`, which are ISBNs or external ids. */
  findByIdentifier(identifiers: (string | null)[]): Book | undefined {
    return identifiers
      .map(identifier => this.booksByIdentifier.get(identifier ?? ''))
      .find(Boolean);
  }

  /** The books whose title or original title, author and volume agree with `work`. */
  findByTitleAndAuthor(work: WorkIdentity): Book[] {
    const candidates = this.booksByTitleKey.get(toTitleKey(work.title)) ?? [];
    return [...candidates].filter(book => haveSameAuthorAndVolume(book, work));
  }
}
