import { SolapaError } from '@solapa/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isForeignKeyViolation } from '../database/transaction';

function toSolapaError(error: unknown): SolapaError {
  if (error instanceof SolapaError) return error;
  // A write referred to a book, reader or debate that does not exist, or was just deleted.
  if (isForeignKeyViolation(error)) return new SolapaError('not_found');

  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 404) return new SolapaError('not_found');
  if (status === 413) return new SolapaError('too_large');
  return status >= 400 && status < 500
    ? new SolapaError('invalid_input', { status })
    : new SolapaError('internal');
}

export function sendError(cause: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const error = toSolapaError(cause);
  if (error.code === 'internal' && error !== cause)
    request.log.error({ err: cause }, 'Request failed');
  if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(error.status).type('application/json').send(error.toBody());
}
