import type {
  Activity,
  BookContentKind,
  Content,
  ContentInputs,
  ContentKind,
  Page,
  ReportInput,
  VideoReview,
  VideoUploadInput,
} from '@solapa/contract';
import type { LocalFile } from '../appServices';
import { withIdempotencyKey, type Cursor, type HttpClient, type UploadOptions } from './httpClient';

export type ContentFields = ContentInputs[ContentKind];

export function createContentEndpoints(http: HttpClient) {
  return {
    listFeed: (cursor: Cursor) => http.get<Page<Activity>>('/feed', { cursor }),
    listForBook: (bookId: string, kind: BookContentKind, cursor: Cursor) =>
      http.get<Page<Content>>(`/books/${bookId}/${kind}s`, { cursor }),
    getReview: (reviewId: string) => http.get<Content>(`/reviews/${reviewId}`),
    createContent: (
      bookId: string,
      kind: ContentKind,
      fields: ContentFields,
      idempotencyKey: string,
    ) =>
      http.post<Content>(`/books/${bookId}/${kind}s`, fields, withIdempotencyKey(idempotencyKey)),
    updateContent: ({ kind, id }: Content, fields: ContentFields) =>
      http.patch<Content>(`/${kind}s/${id}`, fields),
    deleteContent: ({ kind, id }: Content) => http.delete(`/${kind}s/${id}`),
    reportContent: (report: ReportInput) => http.post('/reports', report),
    uploadVideo(
      { bookId, caption, spoiler = false }: VideoUploadInput,
      file: LocalFile,
      idempotencyKey: string,
      options: UploadOptions,
    ) {
      const data = { bookId, caption: caption ?? '', spoiler: String(spoiler) };
      return http.upload<VideoReview>(
        { ...withIdempotencyKey(idempotencyKey), method: 'post', url: '/media', data },
        file,
        options,
      );
    },
  };
}
