import { LIMITS } from './limits';

/** Every error code, with its HTTP status and its default message. */
const ERRORS = {
  invalid_input: [400, 'Hay datos que no son válidos. Revisalos y probá de nuevo.'],
  invalid_file: [400, 'No pudimos leer ese archivo.'],
  invalid_reset_code: [400, 'El código no es correcto o ya venció. Revisalo o pedí otro.'],
  unauthenticated: [401, 'Iniciá sesión para continuar.'],
  invalid_credentials: [401, 'El correo o la contraseña no son correctos.'],
  forbidden: [403, 'No tenés permiso para hacer eso.'],
  wrong_password: [403, 'La contraseña no es correcta.'],
  library_private: [403, 'Biblioteca privada'],
  not_found: [404, 'No encontramos lo que buscás. Puede que ya no exista.'],
  email_taken: [409, 'Ya hay una cuenta con ese correo.'],
  username_taken: [409, 'Ese nombre de usuario ya está en uso.'],
  review_exists: [409, 'Ya reseñaste este libro. Podés editar tu reseña.'],
  book_exists: [409, 'Ese libro ya está en el catálogo.'],
  tag_exists: [409, 'Ya hay un género o un tropo con ese nombre.'],
  already_resolved: [409, 'Alguien del equipo de moderación ya lo resolvió.'],
  too_many_suggestions: [
    409,
    `Ya tenés ${LIMITS.pendingSuggestions} sugerencias pendientes. Esperá a que revisemos alguna.`,
  ],
  too_large: [413, 'Lo que enviaste es demasiado grande.'],
  rate_limited: [429, 'Vas muy rápido. Esperá un momento y probá de nuevo.'],
  internal: [500, 'Algo falló de nuestro lado. Probá de nuevo.'],
  lookup_unavailable: [503, 'No pudimos consultar los datos del libro. Podés escribirlos vos.'],
  unreachable: [503, 'Sin conexión'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** The JSON body of a failed request. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** Messages by input field name. */
  fields?: Record<string, string>;
  /** With `book_exists`: the book that the catalogue already has. */
  bookId?: string;
}

interface ErrorDetails extends Partial<Omit<ErrorBody, 'code'>> {
  status?: number;
  retryAfterSeconds?: number;
}

/** An expected failure. Its `message` is in Spanish and is safe to show to a reader. */
export class SolapaError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly bookId?: string;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(details.message ?? ERRORS[code][1]);
    this.name = 'SolapaError';
    this.code = code;
    this.status = details.status ?? ERRORS[code][0];
    this.fields = details.fields;
    this.bookId = details.bookId;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields, bookId: this.bookId };
  }
}

/** An error that a form shows beside `field`. */
export function createFieldError(
  field: string,
  code: ErrorCode,
  message: string = ERRORS[code][1],
): SolapaError {
  return new SolapaError(code, { message, fields: { [field]: message } });
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is SolapaError & { code: typeof code } {
  return error instanceof SolapaError && error.code === code;
}
