import { createStore, type StoreApi } from 'zustand/vanilla';
import { readJson, writeJson } from './jsonStorage';

/** A store that starts from what `key` holds and writes every change back to it. */
export async function openPersistedStore<State>(
  key: string,
  initialState: State,
  onWriteError: () => void,
): Promise<StoreApi<State>> {
  const storedState = await readJson<State>(key);
  const store = createStore<State>(() => storedState ?? initialState);
  store.subscribe(state => void writeJson(key, state).catch(onWriteError));
  return store;
}
