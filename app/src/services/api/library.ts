import type {
  EntrySnapshot,
  ImportOptions,
  ImportReport,
  LibraryEntry,
  Page,
  RatingResult,
  ReadingDatesInput,
  ReadingGoal,
  ReadingGoalInput,
  StatusChangeInput,
  WaitingBook,
} from '@solapa/contract';
import type { LocalFile } from '../appServices';
import type { Cursor, HttpClient, UploadOptions } from './httpClient';

export function createLibraryEndpoints(http: HttpClient) {
  async function listAllEntries(readerId: string, cursor: Cursor = null): Promise<LibraryEntry[]> {
    const { items, nextCursor } = await http.get<Page<LibraryEntry>>(`/users/${readerId}/library`, {
      cursor,
    });
    return nextCursor ? items.concat(await listAllEntries(readerId, nextCursor)) : items;
  }

  return {
    listAllEntries,
    setStatus: (bookId: string, change: StatusChangeInput) =>
      http.put<LibraryEntry>(`/library/${bookId}`, change),
    setCurrentPage: (bookId: string, currentPage: number | null) =>
      http.put<LibraryEntry>(`/library/${bookId}/progress`, { currentPage }),
    updateReading: (bookId: string, readingId: number, dates: ReadingDatesInput) =>
      http.put<LibraryEntry>(`/library/${bookId}/readings/${readingId}`, dates),
    deleteReading: (bookId: string, readingId: number) =>
      http.delete<LibraryEntry>(`/library/${bookId}/readings/${readingId}`),
    deleteEntry: (bookId: string) => http.delete(`/library/${bookId}`),
    restoreEntry: (bookId: string, snapshot: EntrySnapshot) =>
      http.put<LibraryEntry>(`/library/${bookId}/snapshot`, snapshot),
    setRating: (bookId: string, stars: number | null) =>
      stars === null
        ? http.delete<RatingResult>(`/books/${bookId}/rating`)
        : http.put<RatingResult>(`/books/${bookId}/rating`, { stars }),
    listGoals: () => http.get<Page<ReadingGoal>>('/library/goals'),
    setGoal: (goal: ReadingGoalInput) => http.put('/library/goals', goal),
    importFile: (file: LocalFile, params: ImportOptions, options: UploadOptions) =>
      http.upload<ImportReport>({ method: 'post', url: '/library/import', params }, file, options),
    // Decoding the response may drop the BOM, which spreadsheets need in order to read UTF-8.
    exportCsv: async () =>
      (await http.get<string>('/library/export')).replace(/^\ufeff?/, '\ufeff'),
    listWaitingBooks: (cursor: Cursor) =>
      http.get<Page<WaitingBook>>('/library/waiting', { cursor }),
    deleteWaitingBook: (id: string) => http.delete(`/library/waiting/${id}`),
  };
}
