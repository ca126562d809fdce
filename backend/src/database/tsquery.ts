// Builders of `tsquery` and `tsvector` literals. The empty string stands for "no condition".

/** PostgreSQL limits a lexeme to 2,046 bytes. */
const MAX_LEXEME_LENGTH = 400;

export function quoteLexeme(lexeme: string): string {
  const bounded =
    lexeme.length > MAX_LEXEME_LENGTH
      ? Array.from(lexeme).slice(0, MAX_LEXEME_LENGTH).join('')
      : lexeme;
  return `'${bounded.replace(/['\\]/g, '$&$&')}'`;
}

export function matchPrefix(prefix: string): string {
  return `${quoteLexeme(prefix)}:*`;
}

function joinOperands(operands: string[], operator: string): string {
  const conditions = operands.filter(Boolean);
  return conditions.length === 0 ? '' : `(${conditions.join(operator)})`;
}

export function matchAll(operands: string[]): string {
  return joinOperands(operands, ' & ');
}

export function matchAny(operands: string[]): string {
  return joinOperands(operands, ' | ');
}

export function matchNone(operands: string[]): string {
  return matchAll(operands.map(operand => `!${operand}`));
}
