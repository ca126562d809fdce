import { compareIds, hasErrorCode, type Answer, type Quotation } from '@solapa/contract';
import { useEffect, useState } from 'react';
import { useAccount, useScope } from '../../context/runtime';
import { useDraft } from '../../hooks/useDraft';
import { queryKeys } from '../../services/queryKeys';
import { getErrorMessage } from '../../utils/errors';
import type { ThreadState } from './useThread';

export interface AnswerDraft {
  /** The idempotency key. It belongs to the draft, so a double tap sends the same one twice. */
  key: string;
  body: string;
  spoiler: boolean;
  replyTo: (Quotation & { id: string }) | null;
}

export interface OutgoingAnswer extends AnswerDraft {
  /** The newest loaded answer when this one was first sent. */
  sentAfterId: string;
  failure?: string;
}

function removeByKey(
  outbox: OutgoingAnswer[] | undefined,
  key: string,
): OutgoingAnswer[] | undefined {
  const remaining = outbox?.filter(outgoing => outgoing.key !== key);
  return remaining?.length ? remaining : undefined;
}

/** Answers that were sent but not confirmed. They stay on the device until they are, or are discarded. */
export function useAnswerOutbox(debateId: string, { answers, sync }: ThreadState) {
  const { api, queryClient } = useScope();
  const accountId = useAccount()?.id;
  const [stored = [], updateOutbox] = useDraft<OutgoingAnswer[]>(`outbox:${debateId}`);
  const [sendingKeys, setSendingKeys] = useState<string[]>([]);

  // The socket can deliver an answer before its response does, or instead of it.
  const isDeliveryOf = (outgoing: OutgoingAnswer, answer: Answer) =>
    answer.userId === accountId &&
    answer.body === outgoing.body.trim() &&
    compareIds(answer.id, outgoing.sentAfterId) > 0;
  const isDelivered = (outgoing: OutgoingAnswer) =>
    answers.some(answer => isDeliveryOf(outgoing, answer));
  const deliveredKey = stored.find(
    outgoing => !sendingKeys.includes(outgoing.key) && isDelivered(outgoing),
  )?.key;

  useEffect(() => {
    if (deliveredKey) updateOutbox(outbox => removeByKey(outbox, deliveredKey));
  }, [deliveredKey, updateOutbox]);

  const discardAnswer = (key: string) => updateOutbox(outbox => removeByKey(outbox, key));
  const storeAnswer = (outgoing: OutgoingAnswer) =>
    updateOutbox(outbox => [...(removeByKey(outbox, outgoing.key) ?? []), outgoing]);

  async function sendAnswer(draft: AnswerDraft) {
    const { key, body, spoiler, replyTo } = draft;
    const outgoing = { sentAfterId: answers.at(-1)?.id ?? '0', ...draft, failure: undefined };
    storeAnswer(outgoing);
    setSendingKeys(keys => [...keys, key]);
    try {
      sync.applyAnswer(
        await api.debates.createAnswer(debateId, { body, spoiler, replyToId: replyTo?.id }, key),
      );
      discardAnswer(key);
      void queryClient.invalidateQueries({ queryKey: queryKeys.debate(debateId) });
    } catch (error) {
      // Without the quotation of an answer that is gone, a retry can succeed.
      const isQuotationGone =
        hasErrorCode(error, 'invalid_input') && error.fields?.replyToId !== undefined;
      storeAnswer({
        ...outgoing,
        replyTo: isQuotationGone ? null : replyTo,
        failure: getErrorMessage(error),
      });
    }
    setSendingKeys(keys => keys.filter(sendingKey => sendingKey !== key));
  }

  const outgoingAnswers = stored
    .filter(outgoing => !isDelivered(outgoing))
    .map(outgoing => ({ outgoing, isSending: sendingKeys.includes(outgoing.key) }));
  return { outgoingAnswers, sendAnswer, discardAnswer };
}

export type AnswerOutbox = ReturnType<typeof useAnswerOutbox>;
