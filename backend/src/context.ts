import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { RateLimits } from './http/rateLimits';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import type { Settings } from './settings';
import type { BookLookup } from './suggestions/bookLookup';

/** What an entry point hands to `createBackend`. */
export interface BackendServices {
  logger: Logger;
  mailer: Mailer;
  bookLookup: BookLookup;
}

/** What routes, sockets and jobs depend on. */
export interface Context extends BackendServices {
  settings: Settings;
  db: Database;
  media: MediaStore;
  rateLimits: RateLimits;
}
