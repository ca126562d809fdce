import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../operatorError';

const MAX_LINE_LENGTH = 2 * 1024 * 1024;

export type DumpRecord = Record<string, unknown>;

/** Streams a file's lines. One over MAX_LINE_LENGTH is cut there, so that memory stays bounded. */
export async function* readLines(filePath: string): AsyncIterable<string> {
  const decompressor = filePath.endsWith('.gz')
    ? createGunzip({ chunkSize: 64 * 1024 })
    : new PassThrough();
  // Errors destroy the last stream, so the loop below throws them.
  const text = pipeline(createReadStream(filePath), decompressor, () => undefined).setEncoding(
    'utf8',
  );
  let partialLine = '';
  try {
    for await (const chunk of text) {
      const lines = (chunk as string).split('\n');
      lines[0] = partialLine.length < MAX_LINE_LENGTH ? partialLine + lines[0] : partialLine;
      partialLine = lines.pop() ?? '';
      yield* lines;
    }
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}.`);
  }
  yield partialLine;
}

export function isRecord(value: unknown): value is DumpRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A line has five tab-separated columns, the last one JSON. Returns null for a broken line. */
export function parseDumpLine(line: string): DumpRecord | null {
  const [, key, , , json] = line.split('\t');
  try {
    const record: unknown = JSON.parse(json ?? '');
    return isRecord(record) ? Object.assign(record, { key }) : null;
  } catch {
    return null;
  }
}
