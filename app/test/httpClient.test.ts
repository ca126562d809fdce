import { CanceledError } from 'axios';
import { createMemoryServer } from '../../test/standIns/memoryServer';
import { createHttpClient } from '../src/services/api/httpClient';

const files = { toUploadPart: async () => 'bytes' };
const createClient = httpAdapter =>
  createHttpClient({ apiUrl: '', httpAdapter, files }, { token: 'token-1' });

async function settle(promise) {
  const outcome = promise.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

test.each([
  ['get', 500, 3],
  ['get', 429, 1],
  ['post', 500, 1],
  ['put', 500, 1],
  ['delete', 500, 1],
])('a %s that gets a %i is sent %i times', async (method, failWith, expected) => {
  const server = createMemoryServer();
  server.faults.set({ failWith });
  expect(await settle(createClient(server.adapter)[method]('/feed'))).toMatchObject({
    status: failWith,
  });
  expect(server.requests.map(({ config }) => config.timeout)).toEqual(Array(expected).fill(15_000));
});

test("a captive portal's page is not taken for a success", async () => {
  const client = createClient(async config => ({
    config,
    status: 200,
    headers: { 'content-type': 'text/html' },
    data: '<html>',
  }));
  expect(await settle(client.put('/library/7'))).toMatchObject({ code: 'unreachable' });
});

/** Reports progress ten times, `intervalMs` apart. */
const createSlowAdapter = intervalMs => async config => {
  for (let step = 1; step <= 10; step++) {
    await new Promise(resolve => setTimeout(resolve, intervalMs));
    if (config.signal.aborted) throw new CanceledError();
    config.onUploadProgress({ progress: step / 10 });
  }
  return { config, status: 200, headers: {}, data: { timeout: config.timeout } };
};

test.each([
  ['keeps moving is not cut off', 40_000, { timeout: 0 }],
  ['stalls fails', 70_000, { code: 'unreachable' }],
])('an upload that %s', async (_, intervalMs, expected) => {
  expect(
    await settle(
      createClient(createSlowAdapter(intervalMs)).upload({ method: 'post', url: '/media' }, {}),
    ),
  ).toMatchObject(expected);
});
