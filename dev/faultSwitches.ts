import { SolapaError } from '@solapa/contract';

export interface FaultSettings {
  delayMs?: number;
  failWith?: 500 | 429;
  /** How many requests `failWith` applies to. All of them by default. */
  requestCount?: number;
}

/** Makes a server slow or failing. Shared by the dev backend and the in-memory server. */
export class FaultSwitches {
  private settings: FaultSettings = {};

  set(settings: FaultSettings): void {
    this.settings = { ...settings };
  }

  /** Call it before handling a request: it waits, then throws the configured error. */
  async apply(): Promise<void> {
    const { delayMs, failWith, requestCount = Infinity } = this.settings;
    this.settings.requestCount = requestCount - 1;
    if (delayMs) await new Promise(resolve => setTimeout(resolve, delayMs));
    if (!failWith || requestCount <= 0) return;
    throw failWith === 429
      ? new SolapaError('rate_limited', { retryAfterSeconds: 1 })
      : new SolapaError('internal');
  }
}
