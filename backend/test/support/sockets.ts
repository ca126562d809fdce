import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects for the rest of the test, and records every event. */
export async function connectSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  return {
    socket,
    join: debateId => socket.emitWithAck('debate:join', debateId),
    getEvents: name => events.filter(event => event.name === name).map(event => event.payload),
  };
}
