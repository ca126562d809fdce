import type { Account, Session } from '@solapa/contract';
import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError } from '../../utils/errors';
import { showToast } from '../../utils/toast';
import { createApi, type Api } from '../api/api';
import type { AppServices } from '../appServices';
import { ChangeQueue, type QueueState } from '../queue/changeQueue';
import { sendChange } from '../queue/sendChange';
import type { RealtimeConnection } from '../realtime/realtimeConnection';
import { STORAGE_KEYS } from '../storage/jsonStorage';
import { openPersistedStore } from '../storage/persistedStore';
import { persistQueries } from '../storage/queryPersistence';
import type { FilterStores } from './filterStores';

export type ScopeCause = 'launch' | 'signIn' | 'signUp' | 'signOut' | 'expiry';

/** Everything that belongs to one account, or to a visitor. Another account gets another scope. */
export interface SessionScope {
  id: number;
  cause: ScopeCause;
  token: string | null;
  accountStore: StoreApi<{ account: Account | null }>;
  api: Api;
  queryClient: QueryClient;
  /** Visitors have no socket. */
  realtime: RealtimeConnection | null;
  changeQueue: ChangeQueue;
  drafts: StoreApi<Record<string, unknown>>;
  recentSearches: StoreApi<{ terms: string[] }>;
  filters: FilterStores;
  close(): void;
}

interface ScopeOptions extends Pick<SessionScope, 'id' | 'cause' | 'filters'> {
  session: Session | null;
  onSessionEnded: () => void;
}

function showStorageError() {
  showToast({
    tone: 'error',
    title: 'No pudimos guardar en tu teléfono',
    detail: 'Liberá espacio para no perder tus cambios.',
  });
}

export async function openSessionScope(
  services: AppServices,
  { session, onSessionEnded, ...identity }: ScopeOptions,
): Promise<SessionScope> {
  const ownerId = session?.user.id ?? 'visitor';
  const token = session?.token ?? null;
  const api = createApi(services, { token, onSessionEnded });
  // The HTTP client retries by itself, and being offline is an error that screens show.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const [queueStore, drafts, recentSearches, persistenceCleanups] = await Promise.all([
    openPersistedStore<QueueState>(STORAGE_KEYS.queue(ownerId), { changes: [] }, showStorageError),
    openPersistedStore<Record<string, unknown>>(STORAGE_KEYS.drafts(ownerId), {}, showStorageError),
    openPersistedStore<{ terms: string[] }>(
      STORAGE_KEYS.cache(ownerId, 'searches'),
      { terms: [] },
      ignoreError,
    ),
    persistQueries(queryClient, ownerId),
  ]);

  const changeQueue = new ChangeQueue(queueStore, {
    initialBackoffMs: 500,
    send: change => sendChange(api, queryClient, change),
    onRefused(change, error) {
      showToast({
        tone: 'error',
        title: `Deshicimos un cambio en «${change.book.title}»`,
        detail: error.message,
      });
    },
  });
  const realtime = token ? services.connectRealtime(token) : null;
  realtime?.on('sessionEnded', onSessionEnded);
  const cleanups = [
    ...persistenceCleanups,
    changeQueue.start(),
    () => realtime?.close(),
    () => queryClient.clear(),
  ];

  return {
    ...identity,
    token,
    accountStore: createStore(() => ({ account: session?.user ?? null })),
    api,
    queryClient,
    realtime,
    changeQueue,
    drafts,
    recentSearches,
    close: () => cleanups.forEach(cleanup => cleanup()),
  };
}
