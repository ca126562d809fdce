import type { JoinResult, ServerEventPayloads } from '@solapa/contract';
import type { Unsubscribe } from '../unsubscribe';

export interface RealtimeEvents extends ServerEventPayloads {
  connect: undefined;
  disconnect: undefined;
  /** The server rejected the token or ended its session. There is no reconnection after it. */
  sessionEnded: undefined;
}

export interface RealtimeConnection {
  isConnected(): boolean;
  on<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): Unsubscribe;
  /** Rejects when no acknowledgement arrives. A join does not survive a reconnection. */
  joinDebate(debateId: string): Promise<JoinResult>;
  leaveDebate(debateId: string): void;
  close(): void;
}
