import type { BookDetail, Content, ContentKind } from '@solapa/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useScope } from '../../context/runtime';
import { useContentWrites } from '../../hooks/useContentWrites';
import { useDraft } from '../../hooks/useDraft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ContentFields } from '../../services/api/content';
import { COMPOSER_KINDS, toComposerValues, type ComposerValues } from './composerKinds';

export interface ComposerTarget {
  kind: ContentKind;
  book: BookDetail;
  content?: Content;
}

/** Keeps a draft while the reader types, so that neither a restart nor an expired session loses it. */
export function useComposerForm({ kind, book, content }: ComposerTarget) {
  const { api, changeQueue } = useScope();
  const { refreshAfterWrite, confirmAndDelete } = useContentWrites();
  const [draft, updateDraft] = useDraft<ComposerValues>(
    `composer:${kind}:${book.id}:${content?.id ?? 'new'}`,
  );
  const [savedValues] = useState(() => toComposerValues(content, book.viewer.stars));
  const [idempotencyKey] = useState(randomUUID);
  const { control, formState, subscribe, createSubmitHandler } = useSchemaForm(
    COMPOSER_KINDS[kind].schema,
    draft ?? savedValues,
  );
  const { isValid, isSubmitting, submitCount } = formState;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          updateDraft(() => (shallow(values, savedValues) ? undefined : { ...values })),
      }),
    [subscribe, updateDraft, savedValues],
  );

  const discardDraft = () => updateDraft(() => undefined);
  const leaveScreen = useLeaveGuard(draft !== undefined, discardDraft);

  async function saveContent(fields: ContentFields): Promise<Content> {
    if (content) return api.content.updateContent(content, fields);
    const created = await api.content.createContent(book.id, kind, fields, idempotencyKey);
    // An earlier attempt may have succeeded with older text, which the same key just returned.
    return submitCount > 0 ? api.content.updateContent(created, fields) : created;
  }

  function closeComposer() {
    discardDraft();
    leaveScreen();
  }

  const submit = createSubmitHandler(async fields => {
    refreshAfterWrite(await saveContent(fields));
    // The review's stars are newer than any rating that is still queued.
    if (kind === 'review')
      changeQueue.discard(change => change.book.id === book.id && change.action.type === 'rate');
    closeComposer();
  });

  async function deleteContent() {
    if (content && (await confirmAndDelete(content))) closeComposer();
  }

  return { control, isValid, isSubmitting, submit, deleteContent };
}
