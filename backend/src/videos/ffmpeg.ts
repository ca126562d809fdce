import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

const PROBE_TIMEOUT_MS = 30_000;
const TRANSCODE_TIMEOUT_MS = 20 * 60_000;

/** Fits the upright frame within 1280×720 or 720×1280, without enlarging it. */
const SCALE_FILTER =
  "scale=w='min(iw,if(gte(iw,ih),1280,720))':h='min(ih,if(gte(iw,ih),720,1280))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';

/** Only video containers are demuxed, so a playlist cannot make ffmpeg open another file or URL. */
function toInputArguments(filePath: string): string[] {
  return [
    '-v',
    'fatal',
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    'mov,matroska,webm',
    '-i',
    `file:${filePath}`,
  ];
}

async function runFfmpeg(
  inputPath: string,
  options: string[][],
  outputPath: string,
  signal: AbortSignal,
) {
  const commandArguments = [
    '-nostdin',
    ...toInputArguments(inputPath),
    ...options.flat(),
    `file:${outputPath}`,
  ];
  await runProgram('ffmpeg', commandArguments, {
    timeout: TRANSCODE_TIMEOUT_MS,
    killSignal: 'SIGKILL',
    signal,
  });
}

export async function isFfmpegInstalled(): Promise<boolean> {
  const results = await Promise.allSettled(
    ['ffmpeg', 'ffprobe'].map(name => runProgram(name, ['-version'])),
  );
  return results.every(result => result.status === 'fulfilled');
}

/** The duration in seconds that the container declares, or 0 if it declares none. */
export async function probeDuration(filePath: string, signal: AbortSignal): Promise<number> {
  const commandArguments = [
    ...toInputArguments(filePath),
    '-show_entries',
    'format=duration',
    '-of',
    'csv=p=0',
  ];
  const { stdout } = await runProgram('ffprobe', commandArguments, {
    timeout: PROBE_TIMEOUT_MS,
    killSignal: 'SIGKILL',
    signal,
  });
  return Number.parseFloat(stdout) || 0;
}

/** Writes an upright H.264/AAC MP4 with fast start and no metadata, cut at `maxSeconds`. */
export function transcodeVideo(
  inputPath: string,
  outputPath: string,
  maxSeconds: number,
  signal: AbortSignal,
): Promise<void> {
  const options = [
    ['-map', '0:V:0', '-map', '0:a:0?', '-t', String(maxSeconds)],
    ['-map_metadata', '-1', '-map_metadata:s', '-1', '-map_chapters', '-1'],
    ['-vf', SCALE_FILTER, '-fpsmax', '30', '-pix_fmt', 'yuv420p'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-threads', '2'],
    ['-c:a', 'aac', '-b:a', '128k', '-ac', '2'],
    ['-movflags', '+faststart', '-f', 'mp4'],
  ];
  return runFfmpeg(inputPath, options, outputPath, signal);
}

export function extractPoster(
  videoPath: string,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const options = [['-vf', 'thumbnail=30', '-frames:v', '1', '-q:v', '4', '-f', 'mjpeg']];
  return runFfmpeg(videoPath, options, outputPath, signal);
}
