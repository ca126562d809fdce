import { ValidationError } from 'yup';
import { SolapaError } from './errors';

/** The part of a yup schema that `parseInput` needs. */
export interface InputSchema<Output> {
  validateSync(input: unknown, options: object): Output;
}

/** Ids are positive integers that fit a PostgreSQL bigint, written as strings. */
export function isId(value: unknown): value is string {
  return typeof value === 'string' && /^[1-9]\d{0,17}$/.test(value);
}

export function compareIds(left: string, right: string): number {
  return Math.sign(Number(BigInt(left) - BigInt(right)));
}

function toSolapaError(error: ValidationError): SolapaError {
  const fields: Record<string, string> = {};
  for (const { path, message } of error.inner) {
    if (path) fields[path] ??= message;
  }
  return new SolapaError('invalid_input', { message: Object.values(fields)[0], fields });
}

/** Returns the normalized input without unknown keys, or throws `invalid_input`. */
export function parseInput<Output>(schema: InputSchema<Output>, input: unknown): Output {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    // yup throws a TypeError while casting some shapes, such as a key named "constructor".
    throw error instanceof ValidationError
      ? toSolapaError(error)
      : new SolapaError('invalid_input');
  }
}
