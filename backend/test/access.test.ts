import { expect, test } from 'vitest';
import { createRoutes } from '../src/routes';
import { createBody, createWorld, ROLES, ROUTE_TABLE } from '../../test/support/routeTable';
import { startTestBackend } from './support/testBackend';

const backend = await startTestBackend();

test('the table lists every route', () => {
  const actual = createRoutes(backend.context).map(route => `${route.method} ${route.path}`);
  expect(
    Object.keys(ROUTE_TABLE)
      .map(route => route.split('?')[0])
      .sort(),
  ).toEqual(actual.sort());
});

test.each(Object.keys(ROUTE_TABLE))('%s gives each role its access', async route => {
  const [method, pattern] = route.split(' ');
  const world = await createWorld(backend);
  const path = await world.resolvePath(pattern);

  const responses = {};
  for (const role of ROLES)
    responses[role] = await world.callers[role].request(method, path, createBody(route, world));

  const [expected] = ROUTE_TABLE[route];
  expect(ROLES.map(role => (responses[role].status < 300 ? 'ok' : responses[role].status))).toEqual(
    expected,
  );
  if (method === 'GET') {
    const { username, email } = world.callers.owner;
    expect(JSON.stringify(responses.blocked.body)).not.toContain(`"${username}"`);
    expect(
      JSON.stringify([responses.visitor.body, responses.other.body, responses.moderator.body]),
    ).not.toContain(email);
  }
});
