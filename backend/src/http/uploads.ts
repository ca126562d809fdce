import type { MultipartFile } from '@fastify/multipart';
import { SolapaError } from '@solapa/contract';
import type { FastifyRequest } from 'fastify';

const MULTIPART_OVERHEAD_BYTES = 128 * 1024;

export interface UploadLimit {
  maxBytes: number;
  tooLargeMessage: string;
}

export interface Upload {
  /** The text fields that precede the file. */
  fields: Record<string, unknown>;
  /** Throws `too_large` past the limit, and `invalid_file` if the upload is interrupted. */
  chunks: AsyncIterable<Buffer>;
}

async function* readChunks({ file }: MultipartFile, limit: UploadLimit): AsyncIterable<Buffer> {
  try {
    for await (const chunk of file) {
      if (file.truncated) break;
      yield chunk as Buffer;
    }
  } catch {
    throw new SolapaError('invalid_file', { message: 'La subida se interrumpió. Probá de nuevo.' });
  }
  if (file.truncated) throw new SolapaError('too_large', { message: limit.tooLargeMessage });
}

export async function openUpload(request: FastifyRequest, limit: UploadLimit): Promise<Upload> {
  if (Number(request.headers['content-length']) > limit.maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw new SolapaError('too_large', { message: limit.tooLargeMessage });
  }
  // `file` rejects for a request that is not multipart, or is malformed.
  const part = await request.file({ limits: { fileSize: limit.maxBytes } }).catch(() => undefined);
  if (!part) throw new SolapaError('invalid_file', { message: 'No recibimos ningún archivo.' });

  const fields = Object.entries(part.fields).flatMap(([name, field]) =>
    field && 'value' in field ? [[name, field.value] as const] : [],
  );
  return { fields: Object.fromEntries(fields), chunks: readChunks(part, limit) };
}

export async function readUpload(request: FastifyRequest, limit: UploadLimit): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of (await openUpload(request, limit)).chunks) chunks.push(chunk);
  return Buffer.concat(chunks);
}
