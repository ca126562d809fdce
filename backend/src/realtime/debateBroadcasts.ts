import type { Answer } from '@solapa/contract';
import { listBlockedIds } from '../access/visibility';
import { findContent, loadContentsById } from '../content/contentRows';
import type { Database } from '../database/connection';
import { leaveDebate } from './debateRooms';
import {
  getDebateRoom,
  getViewerRoom,
  listJoinedDebateIds,
  listSockets,
  type ReaderSocket,
  type SocketServer,
} from './socketServer';

/** Readers in a block with the author get nothing; those in one with the quoted author, no quotation. */
async function emitVisibleAnswer(
  db: Database,
  io: SocketServer,
  event: 'answer:new' | 'answer:updated',
  answer: Answer,
) {
  const listBlockedRooms = async (authorId: string) =>
    (await listBlockedIds(db, authorId)).map(userId => getViewerRoom(answer.debateId, userId));
  const excludedRooms = await listBlockedRooms(answer.userId);
  const unquotedRooms = answer.replyTo ? await listBlockedRooms(answer.replyTo.authorId) : [];

  io.to(getDebateRoom(answer.debateId))
    .except([...excludedRooms, ...unquotedRooms])
    .emit(event, answer);
  if (unquotedRooms.length > 0)
    io.to(unquotedRooms)
      .except(excludedRooms)
      .emit(event, { ...answer, replyTo: null });
}

/** Sends the answer's current state, so that a late event can never carry stale text. */
export async function broadcastAnswer(
  db: Database,
  io: SocketServer,
  { debateId, answerId, isNew }: { debateId: string; answerId: string; isNew: boolean },
): Promise<void> {
  const contents = await loadContentsById(db, null, [debateId, answerId]);
  const debate = contents.get(debateId);
  const answer = contents.get(answerId);
  if (debate?.kind !== 'debate' || debate.hidden) return;

  const room = io.to(getDebateRoom(debateId));
  if (answer?.kind !== 'answer') {
    room.emit('answer:removed', { id: answerId, debateId });
  } else if (answer.hidden) {
    const authorRoom = getViewerRoom(debateId, answer.userId);
    room.except(authorRoom).emit('answer:removed', { id: answerId, debateId });
    io.to(authorRoom).emit('answer:updated', answer);
  } else {
    await emitVisibleAnswer(db, io, isNew ? 'answer:new' : 'answer:updated', answer);
  }
  room.emit('debate:count', { debateId, answerCount: debate.answerCount });
}

async function sendDebateState(
  db: Database,
  socket: ReaderSocket,
  debateId: string,
  isVisible: boolean,
) {
  socket.emit(isVisible ? 'debate:updated' : 'debate:removed', { debateId });
  if (!isVisible) await leaveDebate(db, socket, debateId);
}

export async function broadcastDebate(
  db: Database,
  io: SocketServer,
  debateId: string,
): Promise<void> {
  const debate = (await loadContentsById(db, null, [debateId])).get(debateId);
  for (const socket of listSockets(io, getDebateRoom(debateId))) {
    const isVisible =
      debate !== undefined && (!debate.hidden || debate.userId === socket.data.caller.id);
    await sendDebateState(db, socket, debateId, isVisible);
  }
}

/** After a block, each debate that the socket has open has either changed or gone. */
export async function recheckJoinedDebates(db: Database, socket: ReaderSocket): Promise<void> {
  for (const debateId of listJoinedDebateIds(socket)) {
    const debate = await findContent(db, socket.data.caller, 'debate', debateId);
    await sendDebateState(db, socket, debateId, debate !== undefined);
  }
}
