import { SolapaError } from '@solapa/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../unsubscribe';
import { isSupersededBy, type LibraryChange } from './libraryChange';

const MAX_BACKOFF_MS = 30_000;

export interface QueueState {
  changes: LibraryChange[];
}

interface QueueOptions {
  send(change: LibraryChange): Promise<void>;
  onRefused(change: LibraryChange, error: SolapaError): void;
  /** The delay after a first failure. It doubles with each further one. */
  initialBackoffMs: number;
}

/** Whether sending the same change again could never succeed. */
function isRefusal(error: unknown): error is SolapaError {
  return (
    error instanceof SolapaError && error.status < 500 && ![401, 408, 429].includes(error.status)
  );
}

/** Sends library changes one at a time, in order. A change stays in `store` until it is settled. */
export class ChangeQueue {
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  /** The end of a Retry-After, before which nothing is sent. */
  private pausedUntil = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly store: StoreApi<QueueState>,
    private readonly options: QueueOptions,
  ) {}

  start(): Unsubscribe {
    this.isRunning = true;
    const subscriptions = [onlineManager, focusManager].map(manager =>
      manager.subscribe(() => this.scheduleSend(0)),
    );
    this.scheduleSend(0);
    return () => {
      this.isRunning = false;
      clearTimeout(this.timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  enqueue(change: LibraryChange): void {
    this.store.setState(({ changes }) => ({
      changes: [...changes.filter(earlier => !isSupersededBy(earlier, change)), change],
    }));
    this.scheduleSend(0);
  }

  discard(isDiscarded: (change: LibraryChange) => boolean): void {
    this.store.setState(({ changes }) => ({
      changes: changes.filter(change => !isDiscarded(change)),
    }));
  }

  private scheduleSend(delayMs: number) {
    if (!this.isRunning) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => void this.sendNext(),
      Math.max(delayMs, this.pausedUntil - Date.now()),
    );
  }

  private async sendNext() {
    const [change] = this.store.getState().changes;
    if (!change || this.isSending) return;

    this.isSending = true;
    try {
      await this.options.send(change);
      this.settle(change);
    } catch (error) {
      if (isRefusal(error)) {
        this.settle(change);
        this.options.onRefused(change, error);
      } else {
        this.scheduleRetry(error);
      }
    } finally {
      this.isSending = false;
    }
  }

  private settle(change: LibraryChange) {
    // After a stop, a newer queue may own the stored changes. It replays this one, harmlessly.
    if (!this.isRunning) return;
    this.failureCount = 0;
    this.discard(candidate => candidate === change);
    this.scheduleSend(0);
  }

  private scheduleRetry(error: unknown) {
    if (error instanceof SolapaError && error.retryAfterSeconds)
      this.pausedUntil = Date.now() + error.retryAfterSeconds * 1000;
    this.scheduleSend(
      Math.min(MAX_BACKOFF_MS, this.options.initialBackoffMs * 2 ** this.failureCount++),
    );
  }
}
