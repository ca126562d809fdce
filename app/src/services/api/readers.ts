import type {
  BookSummary,
  FollowTargetType,
  Page,
  ReaderProfile,
  ReaderSummary,
} from '@solapa/contract';
import type { Cursor, HttpClient } from './httpClient';

export type FollowDirection = 'followers' | 'following';

export function createReaderEndpoints(http: HttpClient) {
  const setRelation = (path: string, isSet: boolean) =>
    isSet ? http.put(path) : http.delete(path);
  return {
    getProfile: (readerId: string) => http.get<ReaderProfile>(`/users/${readerId}`),
    searchReaders: (q: string, cursor: Cursor) =>
      http.get<Page<ReaderSummary>>('/users', { q, cursor }),
    listFollows: (readerId: string, direction: FollowDirection, cursor: Cursor) =>
      http.get<Page<ReaderSummary>>(`/users/${readerId}/${direction}`, { cursor }),
    listFollowedBooks: (readerId: string, cursor: Cursor) =>
      http.get<Page<BookSummary>>(`/users/${readerId}/followed-books`, { cursor }),
    listBlocked: (cursor: Cursor) => http.get<Page<ReaderSummary>>('/blocks', { cursor }),
    setFollowing: (
      targetType: FollowTargetType | 'debate',
      targetId: string,
      isFollowing: boolean,
    ) => setRelation(`/follows/${targetType}/${targetId}`, isFollowing),
    setBlocked: (readerId: string, isBlocked: boolean) =>
      setRelation(`/blocks/${readerId}`, isBlocked),
  };
}
