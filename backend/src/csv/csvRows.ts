import { SolapaError, type LineMessage } from '@solapa/contract';
import type { CsvRow } from './csvTable';

const MISSING_VALUE = /^(|-|n\/?a|#n\/a|nan|null|none)$/i;

export function rejectRow(message: string): never {
  throw new SolapaError('invalid_input', { message });
}

/** Converts every row. One that throws `invalid_input` is reported by its line instead. */
export function convertRows<Value>(
  rows: CsvRow[],
  convert: (row: CsvRow) => Value,
): { values: Value[]; failed: LineMessage[] } {
  const values: Value[] = [];
  const failed: LineMessage[] = [];
  for (const row of rows) {
    try {
      if (row.hasExtraCells) rejectRow('La fila tiene más celdas que el encabezado.');
      values.push(convert(row));
    } catch (error) {
      if (!(error instanceof SolapaError) || error.code !== 'invalid_input') throw error;
      failed.push({ line: row.line, message: error.message });
    }
  }
  return { values, failed };
}

/** An empty cell, or what spreadsheets and data tools write in place of one. */
export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE.test(cell);
}

/** Accepts "2019.0", "3,5" and "1.120". Returns null for a missing value and NaN for other text. */
export function parseNumberCell(cell: string): number | null {
  if (isMissingValue(cell)) return null;
  const text = cell.replace('−', '-');
  if (/^-?[1-9]\d{0,2}([.,\s]\d{3})+$/.test(text)) return Number(text.replace(/[.,\s]/g, ''));
  return /^[+-]?\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function splitCell(cell: string, separator: string): string[] {
  return cell
    .split(separator)
    .map(value => value.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Removes what spreadsheets add to digits: `="…"`, an apostrophe, thousands commas or `.0`. */
export function unwrapIsbnCell(cell: string): string {
  return cell.replace(/^[='"]+|"+$|[.,]0{1,2}$|,(?=\d{3})/g, '');
}
