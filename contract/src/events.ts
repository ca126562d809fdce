import type { Answer } from './content';
import type { ErrorBody } from './errors';
import type { ReaderNotification } from './notifications';

export type JoinResult = { ok: true } | { ok: false; error: ErrorBody };

export interface ClientEvents {
  'debate:join': (debateId: string, acknowledge: (result: JoinResult) => void) => void;
  'debate:leave': (debateId: string) => void;
}

export interface ServerEventPayloads {
  'answer:new': Answer;
  /** An edit or a restoration. The author also receives it when the answer is hidden. */
  'answer:updated': Answer;
  /** A deletion, or a hiding as other readers see it. */
  'answer:removed': { id: string; debateId: string };
  'debate:count': { debateId: string; answerCount: number };
  'debate:presence': { debateId: string; readerCount: number };
  /** The debate, or what the reader may see of it, changed: refetch it. */
  'debate:updated': { debateId: string };
  'debate:removed': { debateId: string };
  'notification:new': ReaderNotification;
}

export type ServerEventName = keyof ServerEventPayloads;
export type ServerEvents = {
  [Name in ServerEventName]: (payload: ServerEventPayloads[Name]) => void;
};
