import type { AppServices, TokenStore } from '@solapa/app/src/services/appServices';
import type { Unsubscribe } from '@solapa/app/src/services/unsubscribe';
import { createSocketConnection } from '@solapa/app/src/services/realtime/socketConnection';
import { showToast } from '@solapa/app/src/utils/toast';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserRecorder } from './browserRecorder';
import { LocalPushService } from './localPushService';

const TOKEN_KEY = 'preview:token';
const HEALTH_CHECK_INTERVAL_MS = 5000;

const tokenStore: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  write: token => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clear: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

function listenToWindow<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): Unsubscribe {
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

/** Like NetInfo on a phone: online means that our server answers. */
function watchConnectivity(apiUrl: string, listener: (isOnline: boolean) => void): Unsubscribe {
  function checkHealth() {
    fetch(`${apiUrl}/health`, { method: 'HEAD' }).then(
      response => listener(response.ok),
      () => listener(false),
    );
  }
  checkHealth();
  const timer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
  const cleanups = [
    listenToWindow('online', checkHealth),
    listenToWindow('offline', checkHealth),
    () => clearInterval(timer),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

export function createBrowserServices(apiUrl: string): AppServices {
  const push = new LocalPushService();
  return {
    apiUrl,
    connectRealtime(token) {
      const connection = createSocketConnection(apiUrl, token);
      connection.on('notification:new', notification => push.deliver(notification));
      return connection;
    },
    watchConnectivity: listener => watchConnectivity(apiUrl, listener),
    watchUncaughtErrors: listener => listenToWindow('error', event => void listener(event.error)),
    openSettings: () =>
      Promise.resolve(
        showToast({
          tone: 'info',
          title: 'Permisos del navegador',
          detail: 'Cambialos desde la barra de direcciones.',
        }),
      ),
    tokenStore,
    files: browserFiles,
    recorder: browserRecorder,
    DatePicker: BrowserDatePicker,
    push,
  };
}
