import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { getErrorCode } from './operatorError';

/** Drops every other property: PostgreSQL's `detail`, for one, quotes row values. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    req: ({ method }: { method: string }) => ({ method }),
  };
  return pino({ level, serializers }, destination);
}
