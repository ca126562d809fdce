import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const runFfmpeg = commandArguments =>
  execFileSync('ffmpeg', ['-v', 'error', ...commandArguments], { stdio: 'pipe' });

/** ffmpeg 6 replaced the `rotate` tag with `-display_rotation`. */
function addRotationAndLocation(inputPath, outputPath) {
  const input = runFfmpeg(['-h', 'long']).includes('-display_rotation')
    ? ['-display_rotation', '90', '-i', inputPath]
    : ['-i', inputPath, '-metadata:s:v', 'rotate=90'];
  runFfmpeg([...input, '-c', 'copy', '-metadata', 'location=-34.6037-058.3816/', outputPath]);
}

/** Returns the bytes of a generated test pattern. `likePhone` makes it a rotated, geotagged HEVC. */
export function createClip({
  seconds = 1,
  size = '160x120',
  hasAudio = true,
  extension = 'mp4',
  likePhone = false,
  options = [],
} = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'solapa-clip-'));
  const clipPath = path.join(directory, `clip.${extension}`);
  const phonePath = path.join(directory, 'phone.mov');
  try {
    runFfmpeg([
      ...['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=5`],
      ...(hasAudio ? ['-f', 'lavfi', '-i', 'sine=sample_rate=16000'] : []),
      ...(likePhone ? ['-c:v', 'libx265', '-preset', 'ultrafast', '-tag:v', 'hvc1'] : []),
      ...['-t', String(seconds), '-pix_fmt', 'yuv420p', ...options, clipPath],
    ]);
    if (likePhone) addRotationAndLocation(clipPath, phonePath);
    return readFileSync(likePhone ? phonePath : clipPath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
