/** The realtime connection of the in-memory server. Tests emit the server's events through it. */
export function createLocalEmitter() {
  const listenersByEvent = new Map();
  let isConnected = true;

  function emit(name, payload = undefined) {
    for (const listener of [...(listenersByEvent.get(name) ?? [])]) listener(payload);
  }

  return {
    emit,
    setConnected(value) {
      isConnected = value;
      emit(value ? 'connect' : 'disconnect');
    },
    isConnected: () => isConnected,
    on(name, listener) {
      listenersByEvent.set(name, (listenersByEvent.get(name) ?? new Set()).add(listener));
      return () => listenersByEvent.get(name).delete(listener);
    },
    joinDebate: async () => ({ ok: true }),
    leaveDebate: () => undefined,
    close: () => undefined,
  };
}
