import type { InitialState } from '@react-navigation/native';
import type { ScopeCause } from '../services/session/sessionScope';

const SIGNED_OUT_ROUTES = ['Welcome', 'PasswordReset'];

/** Where navigation starts for a new scope. At launch it is undefined, so that a link can decide. */
export function getInitialState(
  cause: ScopeCause,
  previousState: InitialState | undefined,
): InitialState | undefined {
  if (cause === 'launch') return undefined;
  if (cause === 'signOut' || cause === 'expiry') return { routes: [{ name: 'Welcome' }] };

  const visitorRoutes =
    previousState?.routes.filter(route => !SIGNED_OUT_ROUTES.includes(route.name)) ?? [];
  const routes = visitorRoutes.length > 0 ? visitorRoutes : [{ name: 'Tabs' }];
  return { routes: cause === 'signUp' ? [...routes, { name: 'Onboarding' }] : routes };
}
