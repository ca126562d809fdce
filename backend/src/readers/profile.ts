import type { ReaderProfile } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeLibrary, canSeeReader } from '../access/visibility';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { Viewer } from '../http/route';
import { getLibraryOverview } from '../library/libraryQueries';
import { selectVisibleReaders, toReaderSummary } from './readerSummary';

export async function getProfile(
  db: Database,
  viewer: Viewer,
  readerId: string,
): Promise<ReaderProfile> {
  const row = requireFound(
    await selectVisibleReaders(db, viewer)
      .select([
        'u.bio',
        'u.library_public',
        'u.created_at',
        canSeeLibrary(viewer, 'u').as('is_library_visible'),
        sql<number>`(select count(*)::int from reader_follows f
          where f.followed_id = u.id and ${canSeeReader(viewer, 'f.follower_id')})`.as(
          'follower_count',
        ),
        sql<number>`(select count(*)::int from reader_follows f
          where f.follower_id = u.id and ${canSeeReader(viewer, 'f.followed_id')})`.as(
          'following_count',
        ),
        sql<boolean>`exists (select from reader_follows
          where follower_id = ${viewer?.id ?? null} and followed_id = u.id)`.as('following'),
      ])
      .where('u.id', '=', readerId)
      .executeTakeFirst(),
  );
  return {
    ...toReaderSummary(row),
    bio: row.bio,
    libraryPublic: row.library_public,
    createdAt: row.created_at,
    followerCount: row.follower_count,
    followingCount: row.following_count,
    following: row.following,
    library: row.is_library_visible ? await getLibraryOverview(db, readerId) : null,
  };
}
