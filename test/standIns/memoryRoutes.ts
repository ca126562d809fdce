import {
  answerSchema,
  changeStatus,
  editReadingDates,
  getLatestDates,
  parseInput,
  ratingSchema,
  readingDatesSchema,
  replaceRating,
  SolapaError,
  statusChangeSchema,
  type Answer,
  type BookDetail,
  type LibraryEntry,
} from '@solapa/contract';

const NO_RATINGS = { ratingSum: 0, ratingCount: 0, ratingHist: [0, 0, 0, 0, 0] };

const toPage = items => ({ items, nextCursor: null });

/** The routes that the app's tests use. The rules are the contract's own. */
export function createMemoryRoutes(state, emitter) {
  function getRatingTotals(bookId) {
    return state.readers.reduce(
      (totals, { ratings }) => replaceRating(totals, null, ratings[bookId] ?? null),
      NO_RATINGS,
    );
  }

  function saveEntry(reader, bookId, readingState) {
    const now = new Date().toISOString();
    const identity = {
      userId: reader.account.id,
      bookId,
      book: state.books[bookId],
      addedAt: reader.entries[bookId]?.addedAt ?? now,
    };
    reader.entries[bookId] = {
      ...readingState,
      ...identity,
      ...getLatestDates(readingState.readings),
      updatedAt: now,
      stars: reader.ratings[bookId] ?? null,
    } satisfies LibraryEntry;
    return reader.entries[bookId];
  }

  return {
    'POST /auth/login'({ body }) {
      const reader = state.readers.find(
        ({ account, password }) => account.email === body.email && password === body.password,
      );
      if (!reader) throw new SolapaError('invalid_credentials');
      return { token: reader.token, user: reader.account };
    },
    'POST /auth/logout': () => undefined,
    'GET /account': ({ reader }) => reader.account,
    'GET /tags': () => toPage([]),
    'GET /feed': () => toPage(state.feed),
    'GET /notifications': () => ({ ...toPage([]), unreadCount: 0 }),
    'GET /library/goals': () => toPage([]),
    'GET /books/:id/reviews': () => toPage([]),
    'GET /books/:id/videos': () => toPage([]),
    'GET /books/:id': ({ reader, ids: [bookId] }) =>
      ({
        ...state.books[bookId],
        ...getRatingTotals(bookId),
        viewer: { stars: reader?.ratings[bookId] ?? null, following: false, reviewId: null },
      }) satisfies BookDetail,
    'PUT /books/:id/rating'({ reader, ids: [bookId], body }) {
      reader.ratings[bookId] = parseInput(ratingSchema, body).stars;
      return { bookId, stars: body.stars, ...getRatingTotals(bookId) };
    },
    'GET /users/:id/library': ({ reader }) => toPage(Object.values(reader.entries)),
    'PUT /library/:id': ({ reader, ids: [bookId], body }) =>
      saveEntry(
        reader,
        bookId,
        changeStatus(reader.entries[bookId] ?? null, parseInput(statusChangeSchema, body)),
      ),
    'PUT /library/:id/readings/:id': ({ reader, ids: [bookId, readingId], body }) =>
      saveEntry(
        reader,
        bookId,
        editReadingDates(
          reader.entries[bookId],
          Number(readingId),
          parseInput(readingDatesSchema, body),
        ),
      ),
    'GET /debates/:id': () => ({ ...state.debate, answerCount: state.answersByKey.size }),
    'GET /debates/:id/answers': () => ({
      ...toPage([...state.answersByKey.values()]),
      previousCursor: null,
    }),
    'POST /debates/:id/answers'({ reader, body, idempotencyKey }) {
      if (!state.answersByKey.has(idempotencyKey)) {
        const { id: debateId, bookId, createdAt } = state.debate;
        const defaults = {
          kind: 'answer',
          spoiler: false,
          hidden: false,
          editedAt: null,
          replyToId: null,
          replyTo: null,
        } as const;
        const author = { userId: reader.account.id, user: reader.account };
        const answer = {
          ...defaults,
          ...author,
          ...parseInput(answerSchema, body),
          id: String(100 + state.answersByKey.size),
          debateId,
          bookId,
          createdAt,
        } satisfies Answer;
        state.answersByKey.set(idempotencyKey, answer);
        if (emitter.isConnected()) emitter.emit('answer:new', answer);
      }
      return state.answersByKey.get(idempotencyKey);
    },
    'PUT /debates/:id/read-marker': () => undefined,
    'POST /usage': () => undefined,
    'POST /usage/crashes': () => undefined,
  };
}
