import { createAccountEndpoints } from './accounts';
import { createCatalogueEndpoints } from './catalogue';
import { createContentEndpoints } from './content';
import { createDebateEndpoints } from './debates';
import { createHttpClient, type Credentials, type Transport } from './httpClient';
import { createLibraryEndpoints } from './library';
import { createModerationEndpoints } from './moderation';
import { createNotificationEndpoints } from './notifications';
import { createReaderEndpoints } from './readers';
import { createSuggestionEndpoints } from './suggestions';
import { createUsageEndpoints } from './usage';

export function createApi(transport: Transport, credentials: Credentials) {
  const http = createHttpClient(transport, credentials);
  return {
    accounts: createAccountEndpoints(http),
    catalogue: createCatalogueEndpoints(http),
    content: createContentEndpoints(http),
    debates: createDebateEndpoints(http),
    library: createLibraryEndpoints(http),
    moderation: createModerationEndpoints(http),
    notifications: createNotificationEndpoints(http),
    readers: createReaderEndpoints(http),
    suggestions: createSuggestionEndpoints(http),
    usage: createUsageEndpoints(http),
  };
}

export type Api = ReturnType<typeof createApi>;
