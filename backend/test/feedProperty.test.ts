import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestBackend, TODAY } from './support/testBackend';

const { createReaders, createBooks, query } = await startTestBackend();

const READER_COUNT = 4;
/** More than a page, so that a reader who follows them all exercises the query's lower bound. */
const BOOK_COUNT = 45;

/** Performs each action against the server and records what the rules say that it produces. */
function createModel() {
  let activities = [];
  const follows = new Set();
  const blocks = new Set();
  const privateReaders = new Set();
  const values = new Map();
  const toPair = (left, right) => `${left.id}:${right.id}`;
  const isBlocked = (left, right) =>
    blocks.has(toPair(left, right)) || blocks.has(toPair(right, left));
  const pickContent = (index, type = undefined) => {
    const candidates = activities.filter(
      activity => activity.content && (!type || activity.type === type),
    );
    return candidates[index % candidates.length];
  };
  const hasChanged = (key, value) => values.get(key) !== value && values.set(key, value);

  const createContent =
    (type, fields) =>
    async ({ actor, book }) => {
      activities.push({
        type,
        actor,
        book,
        content: await actor.post(`/books/${book.id}/${type}s`, fields),
      });
    };

  const actions = {
    post: createContent('post', { body: 'Hola' }),
    debate: createContent('debate', { question: '¿Qué les pareció?' }),
    async answer({ actor, index }) {
      const debate = pickContent(index, 'debate');
      if (!debate || debate.hidden || isBlocked(actor, debate.actor)) return;
      const content = await actor.post(`/debates/${debate.content.id}/answers`, { body: 'Sí' });
      activities.push({ type: 'answer', actor, book: debate.book, content, debate });
    },
    async status({ actor, book, index }) {
      const status = ['want', 'reading'][index % 2];
      await actor.put(`/library/${book.id}`, { status, today: TODAY });
      if (hasChanged(`status:${toPair(actor, book)}`, status) && !privateReaders.has(actor))
        activities.push({ type: 'status', actor, book });
    },
    async rate({ actor, book, index }) {
      await actor.put(`/books/${book.id}/rating`, { stars: (index % 5) + 1 });
      if (!hasChanged(`stars:${toPair(actor, book)}`, index % 5)) return;
      activities = activities.filter(
        old => !(old.type === 'rating' && old.actor === actor && old.book === book),
      );
      if (!privateReaders.has(actor)) activities.push({ type: 'rating', actor, book });
    },
    async followBook({ actor, book }) {
      await query('insert into book_follows values ($1, $2) on conflict do nothing', [
        actor.id,
        book.id,
      ]);
      follows.add(`book:${toPair(actor, book)}`);
    },
    async followReader({ actor, other }) {
      if (actor === other || isBlocked(actor, other)) return;
      await actor.put(`/follows/user/${other.id}`);
      follows.add(toPair(actor, other));
    },
    async block({ actor, other }) {
      if (actor === other) return;
      await actor.put(`/blocks/${other.id}`);
      blocks.add(toPair(actor, other));
      for (const pair of [toPair(actor, other), toPair(other, actor)]) follows.delete(pair);
    },
    async togglePrivacy({ actor }) {
      if (!privateReaders.delete(actor)) privateReaders.add(actor);
      await actor.patch('/account', { libraryPublic: !privateReaders.has(actor) });
    },
    async toggleHidden({ index }) {
      const activity = pickContent(index);
      if (!activity) return;
      activity.hidden = !activity.hidden;
      await query('update contents set hidden_by = $2 where id = $1', [
        activity.content.id,
        activity.hidden ? 'moderator' : null,
      ]);
    },
    async delete({ index }) {
      const deleted = pickContent(index);
      if (!deleted) return;
      await deleted.actor.delete(`/${deleted.type}s/${deleted.content.id}`);
      activities = activities.filter(
        activity => activity !== deleted && activity.debate !== deleted,
      );
    },
  };

  function listExpectedFeed(reader) {
    return activities
      .filter(
        ({ actor, book }) =>
          actor !== reader &&
          (follows.has(toPair(reader, actor)) || follows.has(`book:${toPair(reader, book)}`)),
      )
      .filter(
        ({ actor, hidden, content }) =>
          !hidden && !isBlocked(reader, actor) && (content || !privateReaders.has(actor)),
      )
      .filter(({ debate }) => !debate || (!debate.hidden && !isBlocked(reader, debate.actor)))
      .map(({ type, actor, book, content }) => [type, actor.id, content?.id ?? book.id])
      .reverse();
  }
  return { actions, listExpectedFeed };
}

const ACTION_WEIGHTS = {
  post: 40,
  debate: 10,
  answer: 15,
  status: 10,
  rate: 10,
  followBook: 8,
  followReader: 4,
  block: 1,
  togglePrivacy: 4,
  toggleHidden: 6,
  delete: 4,
};
const step = fc.noBias(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    actor: fc.nat(READER_COUNT - 1),
    other: fc.nat(READER_COUNT - 1),
    book: fc.nat(BOOK_COUNT - 1),
    index: fc.nat(1000),
  }),
);

test("every reader's feed equals the feed rule applied naively", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 180, maxLength: 200 }), async steps => {
      const readers = await createReaders(READER_COUNT);
      const books = await createBooks(Array(BOOK_COUNT).fill({}));
      const model = createModel();
      for (const book of books) await model.actions.followBook({ actor: readers[0], book });
      for (const { action, actor, other, book, index } of steps) {
        await query('delete from rate_limits');
        await model.actions[action]({
          actor: readers[actor],
          other: readers[other],
          book: books[book],
          index,
        });
      }
      await query(
        "update activities set created_at = date_bin('100 ms', created_at, '2020-01-01')",
      );

      for (const reader of readers) {
        const actual = (await reader.getAll('/feed')).map(item => [
          item.type,
          item.actorId,
          item.refId,
        ]);
        expect(actual).toEqual(model.listExpectedFeed(reader));
      }
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
