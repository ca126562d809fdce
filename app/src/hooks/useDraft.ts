import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useScope } from '../context/runtime';

type DraftUpdate<Draft> = (draft: Draft | undefined) => Draft | undefined;

/** Unsent input, stored on the device for this account. An update to undefined deletes it. */
export function useDraft<Draft>(
  key: string,
): [Draft | undefined, (update: DraftUpdate<Draft>) => void] {
  const { drafts } = useScope();
  const updateDraft = useCallback(
    (update: DraftUpdate<Draft>) =>
      drafts.setState(state => ({ [key]: update(state[key] as Draft | undefined) })),
    [drafts, key],
  );
  return [useStore(drafts, state => state[key] as Draft | undefined), updateDraft];
}
