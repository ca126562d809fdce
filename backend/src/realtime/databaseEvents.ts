import pg from 'pg';
import { getClientConfig } from '../database/pool';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 15_000;

/** Published by the triggers of the realtime migration. Events carry ids; handlers load the rows. */
export type DatabaseEvent =
  | { type: 'answer'; debateId: string; answerId: string; isNew: boolean }
  | { type: 'debate'; debateId: string }
  | { type: 'presence'; debateId: string }
  | { type: 'notification'; notificationId: string; userId: string }
  | { type: 'block'; userIds: string[] }
  | { type: 'sessionEnd'; sessionId: string };

interface Handlers {
  onEvent(event: DatabaseEvent): void;
  /** Called after the connection was lost and restored. Events in between were missed. */
  onReconnect(): void;
}

/** Listens on a dedicated connection until the returned function is called. */
export async function subscribeToDatabaseEvents(
  databaseUrl: string,
  handlers: Handlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let isStopped = false;

  async function connect() {
    const connection = new pg.Client({
      ...getClientConfig(databaseUrl),
      query_timeout: PING_INTERVAL_MS,
    });
    client = connection;
    connection.on('notification', ({ payload = '' }) =>
      handlers.onEvent(JSON.parse(payload) as DatabaseEvent),
    );
    connection.on('error', () => void connection.end());
    connection.once('end', () => setTimeout(reconnect, RECONNECT_DELAY_MS).unref());
    await connection.connect();
    await connection.query('listen solapa_events');
  }

  function reconnect() {
    if (isStopped) return;
    connect().then(
      () => handlers.onReconnect(),
      () => client.end(),
    );
  }

  await connect();
  // A listening connection never writes, so only a ping reveals that the server has vanished.
  const pingTimer = setInterval(() => {
    const connection = client;
    connection.query('select').catch(() => connection.end());
  }, PING_INTERVAL_MS);

  return async () => {
    isStopped = true;
    clearInterval(pingTimer);
    await client.end();
  };
}
