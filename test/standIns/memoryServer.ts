import { SolapaError } from '@solapa/contract';
import { AxiosError } from 'axios';
import { FaultSwitches } from '../../dev/faultSwitches';
import { createLocalEmitter } from './localEmitter';
import { createMemoryRoutes } from './memoryRoutes';

function createReader(id, username) {
  const profile = {
    displayName: username,
    avatarUrl: null,
    bio: '',
    libraryPublic: true,
    isModerator: false,
    favoriteGenres: [],
    favoriteTropes: [],
  };
  return {
    token: `token-${id}`,
    password: 'contraseña',
    account: { id, username, email: `${username}@example.test`, ...profile },
    entries: {},
    ratings: {},
  };
}

/** Readers 1 and 2, book 7 and its debate 9. */
function createState() {
  const readers = [createReader('1', 'ana'), createReader('2', 'beto')];
  const unknownFacts = {
    coverUrl: null,
    year: null,
    isbn13: null,
    originalTitle: null,
    series: null,
    seriesNumber: null,
    synopsis: null,
  };
  const book = {
    id: '7',
    title: 'Rayuela',
    authors: ['Julio Cortázar'],
    genres: [],
    tropes: [],
    pages: 600,
    contentCounts: { review: 0, video: 0, debate: 1, post: 0 },
    ...unknownFacts,
  };
  const debate = {
    ...{ id: '9', kind: 'debate', bookId: '7', book, userId: '2', user: readers[1].account },
    ...{
      question: '¿En qué orden?',
      detail: null,
      upToChapter: null,
      spoiler: false,
      hidden: false,
    },
    ...{
      createdAt: new Date().toISOString(),
      editedAt: null,
      following: false,
      firstUnreadAnswerId: null,
    },
  };
  return { readers, books: { 7: book }, debate, answersByKey: new Map(), feed: [] };
}

/** A stand-in for the backend, reached through an axios adapter. */
export function createMemoryServer() {
  const state = createState();
  const emitter = createLocalEmitter();
  const routes = createMemoryRoutes(state, emitter);
  const server = {
    state,
    emitter,
    faults: new FaultSwitches(),
    requests: [],
    isReachable: true,
    losesResponses: false,
    adapter,
  };

  async function handleRequest({ url, data, headers }, route, token) {
    await server.faults.apply();
    const reader = state.readers.find(candidate => candidate.token === token);
    if (token && !reader) throw new SolapaError('unauthenticated');
    if (!routes[route]) throw new SolapaError('not_found');
    return routes[route]({
      reader,
      ids: url.match(/\d+/g),
      body: data && JSON.parse(data),
      idempotencyKey: headers['Idempotency-Key'],
    });
  }

  async function adapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url.replace(/\d+/g, ':id')}`;
    const token = config.headers.Authorization?.replace('Bearer ', '');
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    server.requests.push({ route, token, config });
    if (!server.isReachable) throw networkError;

    const result = await handleRequest(config, route, token).catch(error => {
      const response = {
        config,
        status: error.status,
        data: error.toBody(),
        headers: { 'retry-after': error.retryAfterSeconds },
      };
      throw new AxiosError(error.message, 'ERR_BAD_RESPONSE', config, null, response);
    });
    if (server.losesResponses) throw networkError;
    return { config, status: 200, headers: {}, data: JSON.stringify(result) };
  }

  return server;
}
