import type { ServerEvents } from '@solapa/contract';
import type { Server, Socket } from 'socket.io';
import type { Caller } from '../http/route';

/** Clients are untrusted, so their arguments are unknown until validated. */
type UntrustedEvents = Record<'debate:join' | 'debate:leave', (...values: unknown[]) => void>;

export type SocketServer = Server<UntrustedEvents, ServerEvents, never, { caller: Caller }>;
export type ReaderSocket = Socket<UntrustedEvents, ServerEvents, never, { caller: Caller }>;

export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
export const getReaderRoom = (userId: string) => `reader:${userId}`;
export const getDebateRoom = (debateId: string) => `debate:${debateId}`;
/** One reader's sockets within one debate. */
export const getViewerRoom = (debateId: string, userId: string) => `viewer:${debateId}:${userId}`;

/** Rooms are local to this process. */
export function hasSockets(io: SocketServer, room: string): boolean {
  return io.sockets.adapter.rooms.has(room);
}

export function listSockets(io: SocketServer, room: string): ReaderSocket[] {
  return [...(io.sockets.adapter.rooms.get(room) ?? [])].flatMap(
    id => io.sockets.sockets.get(id) ?? [],
  );
}

export function listJoinedDebateIds(socket: ReaderSocket): string[] {
  return [...socket.rooms].flatMap(room => /^debate:(\d+)$/.exec(room)?.[1] ?? []);
}
