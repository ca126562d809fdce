import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBody, createWorld, ROUTE_TABLE } from '../../test/support/routeTable';
import { connectSocket } from './support/sockets';
import { createForm, startTestBackend } from './support/testBackend';

const backend = await startTestBackend();

const QUERY_NAMES = [
  'q',
  'cursor',
  'genres',
  'tropes',
  'exclude',
  'sort',
  'author',
  'series',
  'shelf',
  'stars',
  'from',
  'last',
  'isbn',
  'preview',
  'constructor',
];
const text = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    "'",
    '\\',
    '%',
    '"}',
    '0',
    '-1',
    '1e400',
    '9'.repeat(19),
    'a'.repeat(250),
    'ﷺ'.repeat(50),
    '𠀀'.repeat(300),
    '0000-00-00',
    '2026-02-30',
    '📚',
    'a & | b:*',
    '́',
  ),
  fc.string({ unit: 'binary' }),
);
const value = fc.oneof(
  text,
  fc.constantFrom('\ud800', 2 ** 31, 1e308, 0.5, null),
  fc.array(text, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);
const cursor = fc
  .array(fc.oneof(value, fc.constantFrom('2026-01-01T00:00:00.000Z', 'from', '1', 1)), {
    maxLength: 3,
  })
  .map(values => Buffer.from(JSON.stringify(values)).toString('base64url'));

const mutation = fc.record({
  pathParameter: text,
  query: fc.oneof(
    fc.dictionary(fc.constantFrom(...QUERY_NAMES), text, { maxKeys: 2 }),
    fc.record({ cursor }),
  ),
  fieldIndex: fc.nat(20),
  replacesBody: fc.nat(5).map(roll => roll === 0),
  value,
});

function mutateBody(body, { fieldIndex, replacesBody, value: replacement }) {
  if (replacesBody || body === undefined) return replacement;
  if (body instanceof FormData)
    return createForm(JSON.stringify(replacement), { bookId: JSON.stringify(replacement) });
  const fields = Object.keys(body);
  return { ...body, [fields[fieldIndex % fields.length]]: replacement };
}

test.each(Object.keys(ROUTE_TABLE))('%s never answers generated input with a 500', async route => {
  const [method, pattern] = route.split('?')[0].split(' ');
  const world = await createWorld(backend);
  const caller = pattern.startsWith('/moderation') ? world.callers.moderator : world.callers.owner;
  const validPath = await world.resolvePath(pattern);

  for (const [index, input] of fc.sample(mutation, 60).entries()) {
    await backend.query('delete from rate_limits');
    const path =
      index % 6 === 0
        ? pattern.replace(/:\w+/g, encodeURIComponent(input.pathParameter))
        : validPath;
    const body = method === 'GET' ? undefined : mutateBody(createBody(route, world), input);
    const response = await caller.request(
      method,
      `${path}?${new URLSearchParams(input.query)}`,
      body,
    );
    expect(response.status, JSON.stringify(input)).toBeLessThan(500);
  }
});

test.each([
  ['malformed JSON', 'application/json', '{"email":', 400],
  ['deeply nested JSON', 'application/json', '['.repeat(50_000) + ']'.repeat(50_000), 400],
  ['an oversized body', 'application/json', JSON.stringify({ email: 'a'.repeat(200_000) }), 413],
  ['an unsupported type', 'application/xml', '<a/>', 415],
  ['multipart without a boundary', 'multipart/form-data', 'x', 400],
])('%s gets a Spanish error', async (_, contentType, body, expected) => {
  const response = await fetch(`${backend.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
  expect(response.status).toBe(expected);
  expect((await response.json()).message).toMatch(/válidos|demasiado|Completá/);
});

test('generated socket payloads are refused without closing the socket', async () => {
  const { socket, join } = await connectSocket(backend.url, (await backend.createReader()).token);
  for (const payload of fc
    .sample(value, 100)
    .filter(candidate => !/^\d{1,9}$/.test(JSON.stringify(candidate).replaceAll('"', '')))) {
    socket
      .emit('debate:leave', payload)
      .emit('debate:join', payload, payload)
      .emit('unknown', payload);
    expect((await join(payload)).ok).toBe(false);
  }
  expect(socket.connected).toBe(true);
});
