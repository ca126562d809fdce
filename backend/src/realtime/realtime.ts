import { SolapaError } from '@solapa/contract';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { authenticateToken } from '../accounts/sessions';
import type { Context } from '../context';
import { subscribeToDatabaseEvents } from './databaseEvents';
import { handleDebateRooms } from './debateRooms';
import { createDispatcher } from './dispatcher';
import { PRESENCE_REFRESH_INTERVAL_MS, refreshViewers } from './presence';
import { SerialQueues } from './serialQueues';
import {
  getReaderRoom,
  getSessionRoom,
  listSockets,
  type ReaderSocket,
  type SocketServer,
} from './socketServer';

const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** Closing the transport, unlike `disconnect`, makes a client reconnect and refetch what it missed. */
function forceReconnect(sockets: Iterable<ReaderSocket>) {
  for (const socket of sockets) socket.conn.close();
}

export async function attachRealtime(context: Context, http: FastifyInstance): Promise<void> {
  const { db, logger, settings } = context;
  const io: SocketServer = new Server(http.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    pingInterval: 15_000,
    pingTimeout: 10_000,
  });
  // Every key is a room; a socket's id is the room that holds only that socket.
  const queues = new SerialQueues((error, room) => {
    logger.error({ err: error }, 'Socket task failed');
    forceReconnect(listSockets(io, room));
  });

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticateToken(db, typeof token === 'string' ? token : '').then(
      caller => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => {
        if (error instanceof SolapaError) next(Object.assign(error, { data: error.toBody() }));
        else forceReconnect([socket]);
      },
    );
  });
  io.on('connection', socket => {
    const { id, sessionId } = socket.data.caller;
    void socket.join([getReaderRoom(id), getSessionRoom(sessionId)]);
    handleDebateRooms(context, queues, socket);
  });

  const unsubscribe = await subscribeToDatabaseEvents(settings.databaseUrl, {
    onEvent: createDispatcher(db, io, queues),
    onReconnect: () => forceReconnect(io.sockets.sockets.values()),
  });
  const presenceTimer = setInterval(() => {
    queues.enqueue('presence', () => refreshViewers(db, [...io.sockets.sockets.keys()]));
  }, PRESENCE_REFRESH_INTERVAL_MS);

  http.addHook('preClose', async () => {
    clearInterval(presenceTimer);
    await unsubscribe();
    io.engine.close();
  });
  http.addHook('onClose', () => queues.drain());
}
