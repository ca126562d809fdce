import type { ClientEvents, ErrorBody } from '@solapa/contract';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import type { RealtimeConnection } from './realtimeConnection';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export function createSocketConnection(apiUrl: string, token: string): RealtimeConnection {
  const [, origin, basePath] = /^(\w+:\/\/[^/]+)(.*)$/.exec(apiUrl) ?? [];
  // WebSocket only, so that several server processes need no sticky sessions.
  const socket: Socket<Record<string, () => void>, ClientEvents> = io(origin, {
    path: `${basePath}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });

  // A dead connection would otherwise look alive until its next heartbeat is missed.
  const unsubscribeFromNetwork = onlineManager.subscribe(isOnline => {
    if (socket.active && isOnline !== socket.connected) socket.disconnect().connect();
  });

  const sessionEndListeners = new Set<() => void>();
  const emitSessionEnded = () => sessionEndListeners.forEach(listener => listener());
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.data?.code === 'unauthenticated') emitSessionEnded();
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') emitSessionEnded();
  });

  return {
    isConnected: () => socket.connected,
    on(name, typedListener) {
      const listener = typedListener as () => void;
      if (name === 'sessionEnded') {
        sessionEndListeners.add(listener);
        return () => void sessionEndListeners.delete(listener);
      }
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    joinDebate: debateId =>
      socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('debate:join', debateId),
    leaveDebate(debateId) {
      if (socket.connected) socket.emit('debate:leave', debateId);
    },
    close() {
      unsubscribeFromNetwork();
      socket.close();
    },
  };
}
