import type { Account, Session } from '@solapa/contract';
import { Image } from 'expo-image';
import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../../utils/errors';
import { showToast } from '../../utils/toast';
import type { AppServices } from '../appServices';
import { readJson, removeByPrefix, STORAGE_KEYS, writeJson } from '../storage/jsonStorage';
import { createFilterStores } from './filterStores';
import { openSessionScope, type ScopeCause, type SessionScope } from './sessionScope';

interface SessionState {
  scope: SessionScope | null;
  hasRestoreFailed: boolean;
}

/** Stores the session on the device, and replaces the scope whenever the account changes. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ scope: null, hasRestoreFailed: false }));
  private lastScopeId = 0;
  /** The token whose rejection means an expiry. Null once the session is being ended on purpose. */
  private activeToken: string | null = null;

  constructor(private readonly services: AppServices) {}

  /** Needs no connection: the account comes from the device. */
  async restore(): Promise<void> {
    try {
      const [token, user] = await Promise.all([
        this.services.tokenStore.read(),
        readJson<Account>(STORAGE_KEYS.account),
      ]);
      await this.replaceScope(token && user ? { token, user } : null, 'launch');
    } catch {
      this.store.setState({ hasRestoreFailed: true });
    }
  }

  async startSession(session: Session, cause: 'signIn' | 'signUp'): Promise<void> {
    await this.services.tokenStore.write(session.token);
    await writeJson(STORAGE_KEYS.account, session.user);
    // The visitor's search carries over, so that signing in returns to it.
    await this.replaceScope(session, cause, this.store.getState().scope?.filters);
  }

  saveAccount(scope: SessionScope, account: Account): void {
    if (scope.token !== this.activeToken) return;
    scope.accountStore.setState({ account });
    writeJson(STORAGE_KEYS.account, account).catch(ignoreError);
  }

  /** Queued changes stay on the device, and are sent when the same account signs in again. */
  async signOut(scope: SessionScope, account: Account): Promise<void> {
    scope.api.accounts.signOut().catch(ignoreError);
    await this.endSession('signOut', [STORAGE_KEYS.drafts(account.id)]);
  }

  async deleteAccount(scope: SessionScope, account: Account, password: string): Promise<void> {
    this.activeToken = null;
    try {
      await scope.api.accounts.deleteAccount(password);
    } catch (error) {
      this.activeToken = scope.token;
      throw error;
    }
    await this.endSession('signOut', [
      STORAGE_KEYS.drafts(account.id),
      STORAGE_KEYS.queue(account.id),
    ]);
  }

  private handleRejectedToken(token: string | undefined) {
    if (token !== this.activeToken) return;
    showToast({
      tone: 'info',
      title: 'Tu sesión venció',
      detail: 'Iniciá sesión de nuevo para seguir.',
    });
    void this.endSession('expiry', []);
  }

  private async endSession(cause: ScopeCause, otherKeysToRemove: string[]) {
    this.activeToken = null;
    this.store.getState().scope?.close();
    await Promise.allSettled([
      this.services.tokenStore.clear(),
      Image.clearDiskCache(),
      ...[STORAGE_KEYS.cachePrefix, ...otherKeysToRemove].map(removeByPrefix),
    ]);
    await this.replaceScope(null, cause);
  }

  private async replaceScope(
    session: Session | null,
    cause: ScopeCause,
    filters = createFilterStores(),
  ) {
    this.activeToken = session?.token ?? null;
    const onSessionEnded = () => this.handleRejectedToken(session?.token);
    const scope = await openSessionScope(this.services, {
      id: ++this.lastScopeId,
      session,
      cause,
      filters,
      onSessionEnded,
    });
    this.store.getState().scope?.close();
    this.store.setState({ scope, hasRestoreFailed: false });
  }
}
