import { sampleLookup } from '@solapa/dev/backend/sampleLookup';
import { createClip } from './videoClips';
import { createForm } from './apiClient';
import { PASSWORD, TODAY } from './fixtures';

const CLIP = createClip();
const IMAGE = await sampleLookup.fetchCover(1);
const EXPORT = 'Title,Author,Exclusive Shelf\nAusente,Nadie,read';
const TAG = { kind: 'trope', group: 'Trama', description: 'Un tropo.' };

/** In calling order: the owner comes last, because only the owner's call may delete a resource. */
export const ROLES = ['visitor', 'other', 'blocked', 'moderator', 'owner'];

/** One of each resource, belonging to `owner`, who has blocked `blocked`. */
export async function createWorld(backend) {
  const [owner, other, blocked] = await backend.createReaders(3);
  const moderator = await backend.createReader({ isModerator: true });
  const debate = await backend.createDebate(owner);
  const bookId = debate.bookId;
  const post = await owner.post(`/books/${bookId}/posts`, { body: 'Hola' });
  await owner.put(`/library/${bookId}`, { status: 'reading', today: TODAY });
  await owner.post('/library/import', createForm(EXPORT));
  await owner.put(`/blocks/${blocked.id}`);
  await owner.put(`/follows/user/${other.id}`);
  await other.put(`/follows/user/${owner.id}`);
  await blocked.put(`/follows/book/${bookId}`);

  async function createReadyVideo() {
    const { id } = await owner.post('/media', createForm(CLIP, { bookId }));
    for (;;) {
      const video = await owner.get(`/videos/${id}`);
      if (video.state !== 'processing') return video;
    }
  }

  const resources = {
    books: { id: bookId },
    users: owner,
    debates: debate,
    posts: post,
    reviews: await owner.post(`/books/${bookId}/reviews`, { body: 'Hola', stars: 4 }),
    answers: await owner.post(`/debates/${debate.id}/answers`, { body: 'Hola' }),
    suggestions: await owner.post('/suggestions', {
      title: `Sugerido ${owner.id}`,
      authors: ['Eva'],
    }),
    reports: await other.post('/reports', {
      contentType: 'post',
      contentId: post.id,
      reason: 'Spam',
    }),
    tags: await moderator.post('/moderation/tags', { ...TAG, name: `Tropo ${owner.id}` }),
    notifications: (await owner.getAll('/notifications'))[0],
    waiting: (await owner.getAll('/library/waiting'))[0],
    readings: { id: '1' },
  };
  const aliases = {
    book: 'books',
    library: 'books',
    user: 'users',
    blocks: 'users',
    debate: 'debates',
  };

  /** Replaces each parameter with the id of the resource that the preceding segment names. */
  async function resolvePath(pattern) {
    if (/videos|\/(video|poster)\./.test(pattern)) {
      resources.videos ??= await createReadyVideo();
      resources.media = { id: resources.videos.mediaId };
    }
    if (pattern.endsWith('image.jpg'))
      return (await owner.put('/account/avatar', createForm(IMAGE))).avatarUrl;
    return pattern.replace(
      /(\w+)\/:\w+/g,
      (_, segment) => `${segment}/${resources[aliases[segment] ?? segment].id}`,
    );
  }

  return {
    callers: { visitor: backend.visitor, other, blocked, moderator, owner },
    resources,
    resolvePath,
  };
}

// Expected results, in the order of ROLES. `ok` is any 2xx status.
const ok = 'ok';
const EVERYONE = [ok, ok, ok, ok, ok];
const UNLESS_BLOCKED = [ok, ok, 404, ok, ok];
const SIGNED_IN = [401, ok, ok, ok, ok];
const SIGNED_IN_UNLESS_BLOCKED = [401, ok, 404, ok, ok];
const AUTHOR_ONLY = [401, 403, 404, 403, ok];
const OWN_RECORD = [401, 404, 404, 404, ok];
const MODERATOR_ONLY = [401, 403, 403, ok, 403];

let sequence = 0;
const TEXT = { body: 'Texto' };

/** By route: the expected results, and a valid body or a function from the world to one. */
export const ROUTE_TABLE = {
  'GET /health': [EVERYONE],
  'GET /info': [EVERYONE],
  'POST /auth/signup': [
    EVERYONE,
    () => ({
      email: `nueva${++sequence}@example.test`,
      username: `nueva${sequence}`,
      password: PASSWORD,
    }),
  ],
  'POST /auth/login': [
    EVERYONE,
    ({ callers }) => ({ email: callers.owner.email, password: PASSWORD }),
  ],
  'POST /auth/reset': [EVERYONE, ({ callers }) => ({ email: callers.owner.email })],
  'POST /auth/reset/confirm': [
    Array(5).fill(400),
    ({ callers }) => ({ email: callers.owner.email, code: '000000', password: PASSWORD }),
  ],
  'POST /auth/logout': [SIGNED_IN],
  'GET /account': [SIGNED_IN],
  'PATCH /account': [
    SIGNED_IN,
    {
      displayName: 'Ana',
      bio: 'Leo',
      libraryPublic: true,
      favoriteGenres: ['terror'],
      favoriteTropes: [],
    },
  ],
  'DELETE /account': [SIGNED_IN, { password: PASSWORD }],
  'PUT /account/avatar': [SIGNED_IN, () => createForm(IMAGE)],
  'DELETE /account/avatar': [SIGNED_IN],

  'GET /books': [EVERYONE],
  'GET /books/facets': [EVERYONE],
  'GET /books/:id': [EVERYONE],
  'GET /tags': [EVERYONE],

  'GET /users/:id/library': [UNLESS_BLOCKED],
  'PUT /library/:bookId': [
    SIGNED_IN,
    { status: 'read', today: TODAY, startedAt: TODAY, finishedAt: TODAY, reread: false },
  ],
  'DELETE /library/:bookId': [SIGNED_IN],
  'PUT /library/:bookId/snapshot': [
    SIGNED_IN,
    { status: 'want', readings: [], currentPage: null, addedAt: '2026-01-01T00:00:00.000Z' },
  ],
  'PUT /library/:bookId/progress': [OWN_RECORD, { currentPage: 5 }],
  'PUT /library/:bookId/readings/:readingId': [OWN_RECORD, { today: TODAY, startedAt: TODAY }],
  'DELETE /library/:bookId/readings/:readingId': [OWN_RECORD],
  'GET /library/goals': [SIGNED_IN],
  'PUT /library/goals': [SIGNED_IN, { year: 2026, bookCount: 40 }],
  'PUT /books/:id/rating': [SIGNED_IN, { stars: 3 }],
  'DELETE /books/:id/rating': [SIGNED_IN],
  'GET /books/:id/ratings': [EVERYONE],
  'POST /library/import': [SIGNED_IN, () => createForm(EXPORT)],
  'GET /library/export': [SIGNED_IN],
  'GET /library/waiting': [SIGNED_IN],
  'DELETE /library/waiting/:id': [OWN_RECORD],

  'GET /books/:id/reviews': [EVERYONE],
  'GET /books/:id/posts': [EVERYONE],
  'GET /books/:id/debates': [EVERYONE],
  'GET /books/:id/videos': [EVERYONE],
  'POST /books/:id/reviews': [[401, ok, ok, ok, 409], { ...TEXT, stars: 3, spoiler: false }],
  'POST /books/:id/posts': [SIGNED_IN, TEXT],
  'POST /books/:id/debates': [
    SIGNED_IN,
    { question: '¿Qué les pareció?', detail: 'Cuenten', upToChapter: 3 },
  ],
  'GET /reviews/:id': [UNLESS_BLOCKED],
  'GET /posts/:id': [UNLESS_BLOCKED],
  'GET /answers/:id': [UNLESS_BLOCKED],
  'GET /videos/:id': [UNLESS_BLOCKED],
  'PATCH /reviews/:id': [AUTHOR_ONLY, { ...TEXT, stars: 2 }],
  'PATCH /posts/:id': [AUTHOR_ONLY, TEXT],
  'PATCH /debates/:id': [AUTHOR_ONLY, { detail: 'Texto', upToChapter: 2 }],
  'PATCH /answers/:id': [AUTHOR_ONLY, TEXT],
  'PATCH /videos/:id': [AUTHOR_ONLY, { caption: 'Texto' }],
  'DELETE /reviews/:id': [AUTHOR_ONLY],
  'DELETE /posts/:id': [AUTHOR_ONLY],
  'DELETE /debates/:id': [AUTHOR_ONLY],
  'DELETE /answers/:id': [AUTHOR_ONLY],
  'DELETE /videos/:id': [AUTHOR_ONLY],

  'GET /debates/followed': [SIGNED_IN],
  'GET /debates/:id': [UNLESS_BLOCKED],
  'GET /debates/:id/answers': [UNLESS_BLOCKED],
  'POST /debates/:id/answers': [
    SIGNED_IN_UNLESS_BLOCKED,
    { ...TEXT, spoiler: false, replyToId: null },
  ],
  'PUT /debates/:id/read-marker': [
    SIGNED_IN_UNLESS_BLOCKED,
    ({ resources }) => ({ answerId: resources.answers.id }),
  ],
  'PUT /follows/debate/:id': [SIGNED_IN_UNLESS_BLOCKED],
  'DELETE /follows/debate/:id': [SIGNED_IN_UNLESS_BLOCKED],

  'POST /media': [SIGNED_IN, ({ resources }) => createForm(CLIP, { bookId: resources.books.id })],
  'GET /media/:mediaId/video.mp4': [UNLESS_BLOCKED],
  'GET /media/:mediaId/poster.jpg': [UNLESS_BLOCKED],
  'GET /media/:mediaId/image.jpg': [EVERYONE],

  'GET /users?q=lector': [EVERYONE],
  'GET /users/:id': [UNLESS_BLOCKED],
  'GET /users/:id/followers': [UNLESS_BLOCKED],
  'GET /users/:id/following': [UNLESS_BLOCKED],
  'GET /users/:id/followed-books': [UNLESS_BLOCKED],
  'PUT /follows/user/:id': [[401, ok, 404, ok, 400]],
  'DELETE /follows/user/:id': [SIGNED_IN],
  'PUT /follows/book/:id': [SIGNED_IN],
  'DELETE /follows/book/:id': [SIGNED_IN],
  'GET /blocks': [SIGNED_IN],
  'PUT /blocks/:id': [[401, ok, ok, ok, 400]],
  'DELETE /blocks/:id': [SIGNED_IN],
  'GET /feed': [SIGNED_IN],
  'GET /notifications': [SIGNED_IN],
  'POST /notifications/read': [SIGNED_IN],
  'POST /notifications/:id/read': [OWN_RECORD],

  'GET /books/lookup?title=mareas': [SIGNED_IN],
  'GET /suggestions': [SIGNED_IN],
  'POST /suggestions': [
    SIGNED_IN,
    { title: 'Nuevo', authors: ['Eva'], isbn13: null, note: 'Lindo', year: 2020, coverId: null },
  ],
  'POST /reports': [
    [401, ok, 404, ok, 400],
    ({ resources }) => ({ contentType: 'review', contentId: resources.reviews.id, reason: 'Spam' }),
  ],
  'GET /moderation/reports': [MODERATOR_ONLY],
  'POST /moderation/reports/:id/hide': [MODERATOR_ONLY],
  'POST /moderation/reports/:id/dismiss': [MODERATOR_ONLY],
  'GET /moderation/suggestions': [MODERATOR_ONLY],
  'POST /moderation/suggestions/:id/approve': [MODERATOR_ONLY, { genres: ['terror'], tropes: [] }],
  'POST /moderation/suggestions/:id/merge': [
    MODERATOR_ONLY,
    ({ resources }) => ({ bookId: resources.books.id }),
  ],
  'POST /moderation/suggestions/:id/reject': [MODERATOR_ONLY, { reason: 'No' }],
  'POST /moderation/books': [
    MODERATOR_ONLY,
    () => ({ title: `Agregado ${++sequence}`, authors: ['Eva'], genres: ['terror'] }),
  ],
  'PATCH /moderation/books/:id': [
    MODERATOR_ONLY,
    {
      title: 'Editado',
      authors: ['Eva'],
      pages: 10,
      series: 'Saga',
      seriesNumber: 1.5,
      originalTitle: 'Edited',
      isbn13: null,
    },
  ],
  'PUT /moderation/books/:id/cover': [MODERATOR_ONLY, () => createForm(IMAGE)],
  'DELETE /moderation/books/:id/cover': [MODERATOR_ONLY],
  'POST /moderation/tags': [
    MODERATOR_ONLY,
    () => ({ ...TAG, name: `Nuevo ${++sequence}`, aliases: ['otro'] }),
  ],
  'PUT /moderation/tags/:tagId': [MODERATOR_ONLY, { ...TAG, name: 'Renombrado' }],
  'DELETE /moderation/tags/:tagId': [MODERATOR_ONLY],
  'GET /moderation/missing-books': [MODERATOR_ONLY],
  'GET /moderation/empty-searches': [MODERATOR_ONLY],

  'POST /usage': [
    EVERYONE,
    { screens: ['Discover'], searches: [{ term: 'rayuela', hasResults: true }] },
  ],
  'POST /usage/crashes': [EVERYONE, { message: 'TypeError', stack: 'at render', platform: 'ios' }],
};

export function createBody(route, world) {
  const [, body] = ROUTE_TABLE[route];
  return typeof body === 'function' ? body(world) : body;
}
