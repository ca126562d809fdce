import { randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { LIMITS, SolapaError } from '@solapa/contract';
import sharp, { type ResizeOptions } from 'sharp';
import type { UploadLimit } from '../http/uploads';
import type { MediaStore } from './mediaStore';
import { IMAGE_FILE } from './mediaUrls';

// Uploaded bytes reach only these three decoders, and never the SVG or TIFF ones.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

const IMAGE_SIZES = {
  avatar: { width: 400, height: 400, fit: 'cover' },
  cover: { width: 600, height: 900, fit: 'inside', withoutEnlargement: true },
} satisfies Record<string, ResizeOptions>;

export const IMAGE_UPLOAD_LIMIT: UploadLimit = {
  maxBytes: LIMITS.imageBytes,
  tooLargeMessage: 'La imagen pesa más de 10 MB. Elegí una más liviana.',
};

/** Returns an upright JPEG without metadata. */
async function encodeImage(bytes: Uint8Array, size: ResizeOptions): Promise<Buffer> {
  try {
    return await sharp(bytes, { limitInputPixels: LIMITS.imagePixels, autoOrient: true })
      .resize(size)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    const message = 'Elegí una imagen JPG, PNG o WebP de hasta 50 megapíxeles.';
    throw new SolapaError('invalid_file', { message });
  }
}

/** Re-encodes and stores an image, and returns its media id. */
export async function storeImage(
  media: MediaStore,
  bytes: Uint8Array,
  usage: keyof typeof IMAGE_SIZES,
  mediaId: string = randomUUID(),
): Promise<string> {
  const jpeg = await encodeImage(bytes, IMAGE_SIZES[usage]);
  const temporaryPath = media.getPath(mediaId, randomUUID());
  await media.createDirectory(mediaId);
  await writeFile(temporaryPath, jpeg);
  await rename(temporaryPath, media.getPath(mediaId, IMAGE_FILE));
  await media.flush(mediaId, IMAGE_FILE);
  return mediaId;
}
