/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}

/** The `code` of a Node.js system error or of a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
