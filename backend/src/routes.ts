import { createAccountRoutes } from './accounts/routes';
import { createCatalogueRoutes } from './catalogue/routes';
import { createContentRoutes } from './content/routes';
import type { Context } from './context';
import { createDebateRoutes } from './debates/routes';
import { createFeedRoutes } from './feed/routes';
import type { Route } from './http/route';
import { createServiceRoutes } from './http/serviceRoutes';
import { createLibraryRoutes } from './library/routes';
import { createTransferRoutes } from './library/transfer/routes';
import { createImageRoutes } from './media/routes';
import { createModerationRoutes } from './moderation/routes';
import { createNotificationRoutes } from './notifications/routes';
import { createReaderRoutes } from './readers/routes';
import { createSuggestionRoutes } from './suggestions/routes';
import { createUsageRoutes } from './usage/routes';
import { createVideoRoutes } from './videos/routes';

export function createRoutes(context: Context): Route[] {
  return [
    createServiceRoutes,
    createAccountRoutes,
    createCatalogueRoutes,
    createLibraryRoutes,
    createTransferRoutes,
    createContentRoutes,
    createDebateRoutes,
    createVideoRoutes,
    createImageRoutes,
    createReaderRoutes,
    createFeedRoutes,
    createNotificationRoutes,
    createSuggestionRoutes,
    createModerationRoutes,
    createUsageRoutes,
  ].flatMap(createDomainRoutes => createDomainRoutes(context));
}
