import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createApi } from './api/api';
import type { AppServices } from './appServices';
import type { Unsubscribe } from './unsubscribe';
import { SessionManager } from './session/sessionManager';
import { UsageReporter } from './usageReporter';

/** What lives as long as the app does. What belongs to one account is in `SessionScope`. */
export interface Runtime {
  services: AppServices;
  sessions: SessionManager;
  usage: UsageReporter;
}

export function createRuntime(services: AppServices): Runtime {
  const anonymousApi = createApi(services, { token: null });
  return {
    services,
    sessions: new SessionManager(services),
    usage: new UsageReporter(anonymousApi.usage),
  };
}

export function startRuntime({ services, sessions, usage }: Runtime): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
  });
  const cleanups = [
    () => appStateSubscription.remove(),
    services.watchConnectivity(isOnline => onlineManager.setOnline(isOnline)),
    services.watchUncaughtErrors(error => usage.reportCrash(error)),
    usage.start(),
    () => sessions.store.getState().scope?.close(),
  ];
  void sessions.restore();
  return () => cleanups.forEach(cleanup => cleanup());
}
