import { LRUCache } from 'lru-cache';
import { requireVisibleLibrary } from '../access/visibility';
import type { Database } from '../database/connection';
import type { Cursor } from '../database/paging';
import type { Viewer } from '../http/route';
import { listEntries } from './libraryQueries';

const MAX_CACHE_BYTES = 24 * 1024 * 1024;

/**
 * Serialized library pages. Every request checks access and reads the library's version from the
 * database, so a page is never stale, whichever process wrote last.
 */
export class LibraryCache {
  private readonly pages = new LRUCache<string, { version: string; json: Buffer }>({
    max: 2000,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: page => page.json.length,
  });

  constructor(private readonly db: Database) {}

  async getPageJson(viewer: Viewer, ownerId: string, cursor: Cursor): Promise<Buffer> {
    const version = await requireVisibleLibrary(this.db, viewer, ownerId);
    const key = `${ownerId}:${cursor ?? ''}`;
    const cached = this.pages.get(key);
    if (cached?.version === version) return cached.json;

    const json = Buffer.from(JSON.stringify(await listEntries(this.db, ownerId, cursor)));
    this.pages.set(key, { version, json });
    return json;
  }
}
