import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

/** A UUID, or the id of a cover that came from a book look-up. */
const MEDIA_ID = /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|lookup-\d+)$/;

/** Files under `MEDIA_DIR`. Each media item is a directory named by its id. */
export class MediaStore {
  private constructor(readonly rootDirectory: string) {}

  static async open(rootDirectory: string): Promise<MediaStore> {
    await mkdir(rootDirectory, { recursive: true });
    return new MediaStore(rootDirectory);
  }

  getPath(mediaId: string, fileName = ''): string {
    if (!MEDIA_ID.test(mediaId)) throw new Error(`Invalid mediaId: ${JSON.stringify(mediaId)}`);
    return path.join(this.rootDirectory, mediaId, fileName);
  }

  async createDirectory(mediaId: string): Promise<void> {
    await mkdir(this.getPath(mediaId), { recursive: true });
  }

  /** Flushes a file and its directory entries to disk, before a database row refers to it. */
  async flush(mediaId: string, fileName: string): Promise<void> {
    for (const target of [
      this.getPath(mediaId, fileName),
      this.getPath(mediaId),
      this.rootDirectory,
    ]) {
      const handle = await open(target);
      await handle.sync().finally(() => handle.close());
    }
  }

  async remove(mediaId: string, fileName = ''): Promise<void> {
    await rm(this.getPath(mediaId, fileName), { recursive: true, force: true });
  }

  /** Entries that are not named like media, such as `lost+found`, are left out. */
  async listIds(modifiedBefore: Date): Promise<string[]> {
    const mediaIds: string[] = [];
    for await (const { name } of await opendir(this.rootDirectory)) {
      if (!MEDIA_ID.test(name)) continue;
      const stats = await stat(this.getPath(name)).catch(() => null);
      if (stats && stats.mtime < modifiedBefore) mediaIds.push(name);
    }
    return mediaIds;
  }
}
