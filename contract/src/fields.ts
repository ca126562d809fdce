import { array, boolean, number, string, type ISchema } from 'yup';
import { getLatestCurrentDate, isCalendarDate } from './dates';
import { ISBN_MESSAGES, parseIsbn, toIsbn13 } from './isbn';
import { LENGTHS, LIMITS, type LengthRange } from './limits';
import { countCharacters, formatInteger, SLUG_PATTERN } from './text';
import { isId } from './validation';

export const REQUIRED_MESSAGE = 'Completá este campo.';
export const INVALID_MESSAGE = 'Ese valor no es válido.';
export const FUTURE_DATE_MESSAGE = 'La fecha no puede estar en el futuro.';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/u;

/** A string schema that rejects other types, which yup would otherwise coerce. */
export function stringField(normalize: (value: string) => string | null = value => value.trim()) {
  return string()
    .transform((_coerced, input: unknown) => (typeof input === 'string' ? normalize(input) : input))
    .typeError('Tiene que ser un texto.')
    .nonNullable(REQUIRED_MESSAGE)
    .test(
      'storable',
      'El texto tiene caracteres que no podemos guardar.',
      value => !value || !UNSTORABLE_CHARACTERS.test(value),
    );
}

function boundedStringField(
  { min, max }: LengthRange,
  normalize?: (value: string) => string | null,
) {
  return stringField(normalize)
    .test(
      'min',
      min > 1 ? `Escribí al menos ${min} caracteres.` : REQUIRED_MESSAGE,
      value => typeof value !== 'string' || countCharacters(value) >= min,
    )
    .test(
      'max',
      `El máximo es de ${formatInteger(max)} caracteres.`,
      value => typeof value !== 'string' || countCharacters(value) <= max,
    );
}

export function textField(range: LengthRange, normalize?: (value: string) => string) {
  return boundedStringField(range, normalize).defined(REQUIRED_MESSAGE);
}

/** Text that may be omitted. A blank string becomes null. */
export function optionalTextField(range: LengthRange) {
  return boundedStringField(range, value => value.trim() || null).nullable();
}

export function enumField<Value extends string>(values: readonly Value[]) {
  return stringField().oneOf(values, 'Elegí una de las opciones.');
}

/** Also accepts "true" and "false", as query strings and multipart fields spell them. */
export function booleanField() {
  return boolean().typeError(INVALID_MESSAGE).nonNullable(INVALID_MESSAGE);
}

/** Also accepts a numeric string, as a text input holds it. A blank string becomes null. */
export function numberField(min: number, max: number) {
  const message = `Ingresá un número entre ${min} y ${max}.`;
  return number()
    .transform((_coerced, input: unknown) => {
      if (typeof input !== 'string') return input;
      return input.trim() === '' ? null : Number(input.replace(',', '.'));
    })
    .typeError(message)
    .nonNullable(message)
    .min(min, message)
    .max(max, message);
}

export function integerField(min: number, max: number) {
  return numberField(min, max).integer('Ingresá un número entero.');
}

export function idField() {
  return stringField().test(
    'id',
    INVALID_MESSAGE,
    value => typeof value !== 'string' || isId(value),
  );
}

export function pastDateField() {
  return stringField().test('date', (value, context) => {
    if (typeof value !== 'string') return true;
    if (!isCalendarDate(value)) return context.createError({ message: 'Esa fecha no es válida.' });
    return value <= getLatestCurrentDate() || context.createError({ message: FUTURE_DATE_MESSAGE });
  });
}

/** An optional ISBN in any spelling, normalized to ISBN-13. */
export function isbnField() {
  return stringField(value => toIsbn13(value) ?? (value.trim() || null))
    .nullable()
    .test('isbn', (value, context) => {
      if (!value) return true;
      const result = parseIsbn(value);
      return result.valid || context.createError({ message: ISBN_MESSAGES[result.cause] });
    });
}

/** Also accepts a comma-separated string, as query strings and text inputs spell a list. */
export function listField<Item>(item: ISchema<Item>, maxLength: number) {
  return array(item)
    .transform((_coerced, input: unknown) => {
      const items =
        typeof input === 'string' ? input.split(',').filter(part => part.trim()) : input;
      // One item past maxLength is enough to fail, without validating the rest.
      return Array.isArray(items) ? (items as unknown[]).slice(0, maxLength + 1) : items;
    })
    .typeError(INVALID_MESSAGE)
    .nonNullable(INVALID_MESSAGE)
    .max(maxLength, `El máximo es de ${maxLength} elementos.`);
}

export function tagListField() {
  const tagId = textField({ min: 1, max: 100 }).matches(SLUG_PATTERN, INVALID_MESSAGE);
  return listField(tagId, LIMITS.tagsPerList);
}

export function authorListField() {
  const message = 'Escribí al menos un autor.';
  return listField(textField(LENGTHS.author), LIMITS.authorsPerBook)
    .min(1, message)
    .defined(message);
}
