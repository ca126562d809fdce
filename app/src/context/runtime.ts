import type { Account } from '@solapa/contract';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../services/runtime';
import type { SessionScope } from '../services/session/sessionScope';

export const RuntimeContext = createContext<Runtime | null>(null);
export const ScopeContext = createContext<SessionScope | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useScope(): SessionScope {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('useScope was called outside ScopeContext');
  return scope;
}

/** Null for a visitor. */
export function useAccount(): Account | null {
  return useStore(useScope().accountStore, state => state.account);
}

/** For screens that are registered only while a reader is signed in. */
export function useRequiredAccount(): Account {
  const account = useAccount();
  if (!account) throw new Error('useRequiredAccount was called for a visitor');
  return account;
}
