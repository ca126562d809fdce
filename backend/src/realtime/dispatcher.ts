import type { Database } from '../database/connection';
import { findNotification } from '../notifications/notifications';
import type { DatabaseEvent } from './databaseEvents';
import { broadcastAnswer, broadcastDebate, recheckJoinedDebates } from './debateBroadcasts';
import { countViewers } from './presence';
import type { SerialQueues } from './serialQueues';
import {
  getDebateRoom,
  getReaderRoom,
  getSessionRoom,
  hasSockets,
  listSockets,
  type SocketServer,
} from './socketServer';

const PRESENCE_THROTTLE_MS = 400;

/** Turns database events into socket events for this process's own clients. */
export function createDispatcher(
  db: Database,
  io: SocketServer,
  queues: SerialQueues,
): (event: DatabaseEvent) => void {
  const debatesAwaitingPresence = new Set<string>();

  function enqueueForRoom(room: string, task: () => Promise<void>) {
    if (!hasSockets(io, room)) return;
    queues.enqueue(room, async () => {
      if (hasSockets(io, room)) await task();
    });
  }

  function schedulePresence(debateId: string) {
    if (debatesAwaitingPresence.has(debateId)) return;
    debatesAwaitingPresence.add(debateId);
    const room = getDebateRoom(debateId);
    setTimeout(() => {
      debatesAwaitingPresence.delete(debateId);
      enqueueForRoom(room, async () => {
        io.to(room).emit('debate:presence', {
          debateId,
          readerCount: await countViewers(db, debateId),
        });
      });
    }, PRESENCE_THROTTLE_MS).unref();
  }

  async function sendNotification(userId: string, notificationId: string) {
    const notification = await findNotification(db, { id: userId }, notificationId);
    if (notification) io.to(getReaderRoom(userId)).emit('notification:new', notification);
  }

  function recheckReaders(userIds: string[]) {
    for (const socket of userIds.flatMap(userId => listSockets(io, getReaderRoom(userId)))) {
      queues.enqueue(socket.id, () => recheckJoinedDebates(db, socket));
    }
  }

  return event => {
    switch (event.type) {
      case 'answer':
        return enqueueForRoom(getDebateRoom(event.debateId), () => broadcastAnswer(db, io, event));
      case 'debate':
        return enqueueForRoom(getDebateRoom(event.debateId), () =>
          broadcastDebate(db, io, event.debateId),
        );
      case 'presence':
        return schedulePresence(event.debateId);
      case 'notification':
        return enqueueForRoom(getReaderRoom(event.userId), () =>
          sendNotification(event.userId, event.notificationId),
        );
      case 'block':
        return recheckReaders(event.userIds);
      case 'sessionEnd':
        return io.in(getSessionRoom(event.sessionId)).disconnectSockets(true);
    }
  };
}
