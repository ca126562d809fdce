import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { request as sendHttpRequest } from 'node:http';
import { expect, test } from 'vitest';
import { createClip } from '../../test/support/videoClips';
import { removeExpiredData } from '../src/jobs/cleanup';
import { createForm, startTestBackend } from './support/testBackend';

const backend = await startTestBackend();
const { visitor, createReader, createBook, hideByReports, query } = backend;
const { media } = backend.context;
const SHORT_CLIP = createClip();

const listFiles = ({ mediaId }) =>
  existsSync(media.getPath(mediaId)) ? readdirSync(media.getPath(mediaId)).sort() : null;

async function waitForResult(reader, videoId) {
  await expect
    .poll(async () => (await reader.get(`/videos/${videoId}`)).state)
    .toMatch(/ready|failed/);
  return reader.get(`/videos/${videoId}`);
}

async function uploadAndProcess(bytes) {
  const reader = await createReader();
  const { id } = await reader.post(
    '/media',
    createForm(bytes, { bookId: (await createBook()).id }),
  );
  return { reader, video: await waitForResult(reader, id) };
}

/** Sends the start of an upload and leaves the request open. */
async function startUpload(reader) {
  const book = await createBook();
  const headers = {
    authorization: `Bearer ${reader.token}`,
    'content-type': 'multipart/form-data; boundary=part',
    'idempotency-key': 'clip',
  };
  const request = sendHttpRequest(`${backend.url}/media`, { method: 'POST', headers }).on(
    'error',
    () => undefined,
  );
  request.write(`--part\r\nContent-Disposition: form-data; name="bookId"\r\n\r\n${book.id}\r\n`);
  request.write(
    `--part\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n${'x'.repeat(5000)}`,
  );
  await expect
    .poll(() => reader.getAll(`/books/${book.id}/videos`))
    .toMatchObject([{ state: 'uploading' }]);
  return { request, video: (await reader.getAll(`/books/${book.id}/videos`))[0] };
}

test('a rotated, geotagged HEVC .mov becomes an upright 720p MP4 with fast start and no location', async () => {
  const { video } = await uploadAndProcess(createClip({ size: '1920x1080', likePhone: true }));
  const probe = execFileSync('ffprobe', [
    '-v',
    'error',
    '-show_streams',
    '-show_format',
    '-of',
    'json',
    media.getPath(video.mediaId, 'video.mp4'),
  ]).toString();
  const { bytes } = await visitor.request('GET', video.videoUrl);

  expect(JSON.parse(probe).streams).toMatchObject([
    { codec_name: 'h264', width: 720, height: 1280 },
    { codec_name: 'aac' },
  ]);
  expect(probe).not.toMatch(/34\.6037|"rotation"/);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test('a clip with no sound ends ready, with only its video and poster on disk', async () => {
  const { video } = await uploadAndProcess(createClip({ seconds: 3, hasAudio: false }));
  expect(video).toMatchObject({ state: 'ready', durationSec: 3 });
  await expect.poll(() => listFiles(video)).toEqual(['poster.jpg', 'video.mp4']);
});

test.each([
  ['a text file', () => 'no soy un video', 'MP4 o MOV'],
  ['a playlist', () => "ffconcat version 1.0\nfile 'original'\n", 'MP4 o MOV'],
  ['a 200 s clip', () => createClip({ seconds: 200, hasAudio: false }), '3 minutos'],
  [
    'a 200 s clip that declares no duration',
    () => createClip({ seconds: 200, hasAudio: false, extension: 'mkv', options: ['-live', '1'] }),
    '3 minutos',
  ],
])('%s fails with a message and leaves no file', async (_, createFile, message) => {
  const { video } = await uploadAndProcess(createFile());
  expect(video).toMatchObject({
    state: 'failed',
    videoUrl: null,
    failureMessage: expect.stringContaining(message),
  });
  await expect.poll(() => listFiles(video)).toBeNull();
});

test('a cancelled upload fails with a message and leaves no file', async () => {
  const reader = await createReader();
  const { request, video } = await startUpload(reader);
  request.destroy();
  expect(await waitForResult(reader, video.id)).toMatchObject({
    state: 'failed',
    failureMessage: expect.stringContaining('interrumpió'),
  });
  expect(listFiles(video)).toBeNull();
});

test('retries with one key end as one video', async () => {
  const reader = await createReader();
  const { request, video } = await startUpload(reader);
  request.destroy();
  const retry = () =>
    reader.post('/media', createForm(SHORT_CLIP, { bookId: video.bookId }), {
      'idempotency-key': 'clip',
    });
  const { id } = await retry();
  await retry();
  expect(await reader.getAll(`/books/${video.bookId}/videos`)).toMatchObject([{ id }]);
});

test('an upload stuck for 24 hours is deleted', async () => {
  const reader = await createReader();
  const { request, video } = await startUpload(reader);
  await query("update contents set created_at = now() - interval '25 hours' where id = $1", [
    video.id,
  ]);
  await removeExpiredData(backend.context);
  expect((await reader.request('GET', `/videos/${video.id}`)).status).toBe(404);
  await expect.poll(() => listFiles(video)).toBeNull();
  request.destroy();
});

test('others do not see a clip that is not ready', async () => {
  const { video } = await uploadAndProcess('no soy un video');
  expect(await visitor.getAll(`/books/${video.bookId}/videos`)).toEqual([]);
});

test('a byte range is served', async () => {
  const { video } = await uploadAndProcess(SHORT_CLIP);
  const { status, body } = await visitor.request('GET', video.videoUrl, undefined, {
    range: 'bytes=4-7',
  });
  expect([status, body]).toEqual([206, 'ftyp']);
});

test('a hidden video is served only to its author and to moderators', async () => {
  const { reader, video } = await uploadAndProcess(SHORT_CLIP);
  await hideByReports(video);
  const callers = [
    visitor,
    await createReader(),
    reader,
    await createReader({ isModerator: true }),
  ];
  const responses = await Promise.all(callers.map(caller => caller.request('GET', video.videoUrl)));
  expect(responses.map(response => response.status)).toEqual([404, 404, 200, 200]);
});

test("a deleted video's files are removed", async () => {
  const { reader, video } = await uploadAndProcess(SHORT_CLIP);
  await reader.delete(`/videos/${video.id}`);
  await expect.poll(() => listFiles(video)).toBeNull();
});
