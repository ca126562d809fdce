import type { PushService } from '@solapa/app/src/services/appServices';
import type { Unsubscribe } from '@solapa/app/src/services/unsubscribe';
import type { ReaderNotification } from '@solapa/contract';

type Listener = (notification: ReaderNotification) => void;

/** Passes the socket's notifications to the app, as a push vendor would. */
export class LocalPushService implements PushService {
  private readonly listeners = new Set<Listener>();
  private isRegistered = false;

  register(): Promise<void> {
    this.isRegistered = true;
    return Promise.resolve();
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }

  onMessage(listener: Listener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  deliver(notification: ReaderNotification): void {
    const isAlreadyOnScreen = notification.refPath.split('?')[0] === location.pathname;
    if (this.isRegistered && !isAlreadyOnScreen)
      this.listeners.forEach(listener => listener(notification));
  }
}
