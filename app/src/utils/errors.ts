import { SolapaError } from '@solapa/contract';

/** The rejection handler for best-effort work. */
export function ignoreError(): undefined {
  return undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof SolapaError ? error.message : 'Algo salió mal. Probá de nuevo.';
}
