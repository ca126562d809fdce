export const IMAGE_FILE = 'image.jpg';
export const ORIGINAL_FILE = 'original';
export const VIDEO_FILE = 'video.mp4';
export const POSTER_FILE = 'poster.jpg';

// URLs are relative to the API's address, so stored data does not depend on a host name.

export function toImageUrl(mediaId: string | null): string | null {
  return mediaId && `/media/${mediaId}/${IMAGE_FILE}`;
}

export function toVideoUrls(mediaId: string) {
  return {
    videoUrl: `/media/${mediaId}/${VIDEO_FILE}`,
    posterUrl: `/media/${mediaId}/${POSTER_FILE}`,
  };
}
