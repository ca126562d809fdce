import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a row over 2 MB. A chunk of this length is at most 750 kB in UTF-8. */
const CHUNK_LENGTH = 250_000;

/** A cache's version can simply be raised. The queue and the drafts need a migration instead. */
export const STORAGE_KEYS = {
  crash: 'solapa:crash',
  cachePrefix: 'solapa:cache',
  account: 'solapa:cache:account',
  cache: (ownerId: string, name: string) => `solapa:cache:v1:${ownerId}:${name}`,
  queue: (ownerId: string) => `solapa:queue:v1:${ownerId}`,
  drafts: (ownerId: string) => `solapa:drafts:v1:${ownerId}`,
};

let lastOperation: Promise<unknown> = Promise.resolve();

/** Each operation takes several AsyncStorage calls, which must not interleave with another's. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsSurrogatePair = /[\ud800-\udbff]/.test(text.charAt(start + CHUNK_LENGTH - 1));
    const end = start + CHUNK_LENGTH + Number(splitsSurrogatePair);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** `key` holds the number of chunks, and `key:0`, `key:1`… hold the chunks. */
async function listChunkKeys(key: string): Promise<string[]> {
  return Array.from(
    { length: Number(await AsyncStorage.getItem(key)) },
    (_, index) => `${key}:${index}`,
  );
}

export function readJson<Value>(key: string): Promise<Value | null> {
  return runExclusively(async () => {
    const chunkKeys = await listChunkKeys(key);
    if (chunkKeys.length === 0) return null;
    const chunks = await Promise.all(chunkKeys.map(chunkKey => AsyncStorage.getItem(chunkKey)));
    return JSON.parse(chunks.join('')) as Value;
  });
}

export function writeJson(key: string, value: unknown): Promise<void> {
  const chunks = splitIntoChunks(JSON.stringify(value));
  return runExclusively(async () => {
    const surplusKeys = (await listChunkKeys(key)).slice(chunks.length);
    const pairs = chunks.map((chunk, index): [string, string] => [`${key}:${index}`, chunk]);
    await AsyncStorage.multiSet([...pairs, [key, String(chunks.length)]]);
    if (surplusKeys.length > 0) await AsyncStorage.multiRemove(surplusKeys);
  });
}

export function removeByPrefix(prefix: string): Promise<void> {
  return runExclusively(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter(
      key => key === prefix || key.startsWith(`${prefix}:`),
    );
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}
