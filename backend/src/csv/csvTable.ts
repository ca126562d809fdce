import { formatInteger, normalizeText, SolapaError } from '@solapa/contract';
import { CsvError, parse, type Options } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 20;
const MAX_HEADER_LENGTH = 10_000;
const PARSER_OPTIONS: Options = { trim: true, relax_quotes: true, relax_column_count: true };

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  line: number;
  /** True when an unquoted separator has shifted the row's cells past the last column. */
  hasExtraCells: boolean;
  /** The cell under the header that normalizes to `column`, or '' if there is none. */
  get(column: string): string;
}

export interface CsvTable {
  /** Headers, normalized with `normalizeText`. */
  columns: string[];
  rows: CsvRow[];
}

interface CsvTableOptions {
  isHeader: (columns: string[]) => boolean;
  missingHeaderMessage: string;
  maxRows?: number;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const message = 'El archivo no es texto en UTF-8. Guardalo como «CSV UTF-8» y probá de nuevo.';
    throw new SolapaError('invalid_file', { message });
  }
}

function findHeader(text: string, isHeader: CsvTableOptions['isHeader']) {
  let offset = 0;
  for (const [index, line] of text.split('\n', MAX_LINES_ABOVE_HEADER + 1).entries()) {
    offset += line.length + 1;
    if (line.length > MAX_HEADER_LENGTH) continue;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(line, {
        ...PARSER_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      const columns = cells.map(normalizeText);
      if (isHeader(columns)) return { columns, delimiter, line: index + 1, bodyOffset: offset };
    }
  }
  return undefined;
}

/** Reads a CSV file with any usual separator, ignoring empty rows and lines above the header. */
export function readCsvTable(
  bytes: Uint8Array,
  { isHeader, missingHeaderMessage, maxRows = Infinity }: CsvTableOptions,
): CsvTable {
  const text = decodeText(bytes).normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const header = findHeader(text, isHeader);
  if (!header) throw new SolapaError('invalid_file', { message: missingHeaderMessage });

  const { columns, delimiter, line: headerLine } = header;
  const rows: CsvRow[] = [];
  let lastParsedLine = headerLine;

  function addRow(cells: string[], endLine: number) {
    lastParsedLine = headerLine + endLine;
    if (!cells.some(Boolean)) return;
    if (rows.length >= maxRows) {
      const message = `El archivo tiene más de ${formatInteger(maxRows)} filas, el máximo para importar.`;
      throw new SolapaError('too_large', { message });
    }
    rows.push({
      line: lastParsedLine - (cells.join('').split('\n').length - 1),
      hasExtraCells: cells.slice(columns.length).some(Boolean),
      get: column => cells[columns.indexOf(column)]?.trim() ?? '',
    });
  }

  try {
    parse(text.slice(header.bodyOffset), {
      ...PARSER_OPTIONS,
      delimiter,
      skip_empty_lines: true,
      on_record(cells, { lines }) {
        addRow(cells, lines);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = `Hay comillas mal cerradas a partir de la línea ${lastParsedLine + 1}.`;
    throw new SolapaError('invalid_file', { message });
  }
  return { columns, rows };
}
