import type { Database } from '@solapa/backend/database/connection';
import type { Caller } from '@solapa/backend/http/route';
import type { Username } from './community';

export interface SampleContext {
  db: Database;
  readers: Record<Username, Caller>;
  bookIds: string[];
  getBookId: (title: string) => string;
}
