import type { FileService, LocalFile } from '@solapa/app/src/services/appServices';

export function toLocalFile(blob: Blob): LocalFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type, size: blob.size };
}

function pickFile(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? toLocalFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Zero when the browser cannot tell. */
function readDuration(uri: string): Promise<number> {
  return new Promise(resolve => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : 0);
    video.onerror = () => resolve(0);
  });
}

export const browserFiles: FileService = {
  pickCsv: () => pickFile('.csv,text/csv'),
  pickImage: () => pickFile('image/*'),
  async pickVideo() {
    const file = await pickFile('video/*');
    return file && { ...file, durationSeconds: await readDuration(file.uri) };
  },
  shareCsv(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
  toUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
};
