import { isId, SolapaError, type JoinResult } from '@solapa/contract';
import { getContent } from '../content/contentRows';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { addViewer, removeViewer } from './presence';
import type { SerialQueues } from './serialQueues';
import {
  getDebateRoom,
  getViewerRoom,
  listJoinedDebateIds,
  type ReaderSocket,
} from './socketServer';

const MAX_JOINED_DEBATES = 10;

export async function leaveDebate(
  db: Database,
  socket: ReaderSocket,
  debateId: string,
): Promise<void> {
  if (!socket.rooms.has(getDebateRoom(debateId))) return;
  await socket.leave(getDebateRoom(debateId));
  await socket.leave(getViewerRoom(debateId, socket.data.caller.id));
  await removeViewer(db, socket, debateId);
}

async function joinDebate({ db, rateLimits }: Context, socket: ReaderSocket, debateId: unknown) {
  const { caller } = socket.data;
  await rateLimits.consume('debateJoin', socket.id);
  if (!isId(debateId)) throw new SolapaError('invalid_input');
  if (listJoinedDebateIds(socket).filter(id => id !== debateId).length >= MAX_JOINED_DEBATES) {
    throw new SolapaError('rate_limited', {
      message: 'Tenés demasiados debates abiertos a la vez.',
    });
  }
  await getContent(db, caller, 'debate', debateId);
  await socket.join([getDebateRoom(debateId), getViewerRoom(debateId, caller.id)]);
  await addViewer(db, socket, debateId);
}

/** A socket's events are handled in order, so a leave cannot overtake the join before it. */
export function handleDebateRooms(
  context: Context,
  queues: SerialQueues,
  socket: ReaderSocket,
): void {
  const { db } = context;

  socket.on('debate:join', (debateId, callback) => {
    const acknowledge = (result: JoinResult) => {
      if (typeof callback === 'function') (callback as (result: JoinResult) => void)(result);
    };
    queues.enqueue(socket.id, async () => {
      try {
        await joinDebate(context, socket, debateId);
        acknowledge({ ok: true });
      } catch (error) {
        if (!(error instanceof SolapaError)) throw error;
        acknowledge({ ok: false, error: error.toBody() });
      }
    });
  });
  socket.on('debate:leave', debateId => {
    if (isId(debateId)) queues.enqueue(socket.id, () => leaveDebate(db, socket, debateId));
  });
  socket.on('disconnect', () => queues.enqueue(socket.id, () => removeViewer(db, socket)));
}
