import type { ReaderSummary } from '@solapa/contract';
import { canSeeReader } from '../access/visibility';
import type { Database } from '../database/connection';
import type { Viewer } from '../http/route';
import { toImageUrl } from '../media/mediaUrls';

/** For a query that joins `users as u`. */
export const READER_COLUMNS = [
  'u.id as user_id',
  'u.username',
  'u.display_name',
  'u.avatar_id',
] as const;

export interface ReaderRow {
  user_id: string;
  username: string;
  display_name: string;
  avatar_id: string | null;
}

export function toReaderSummary(row: ReaderRow): ReaderSummary {
  return {
    id: row.user_id,
    username: row.username,
    displayName: row.display_name,
    avatarUrl: toImageUrl(row.avatar_id),
  };
}

export function selectVisibleReaders(db: Database, viewer: Viewer) {
  return db.selectFrom('users as u').select(READER_COLUMNS).where(canSeeReader(viewer, 'u.id'));
}
