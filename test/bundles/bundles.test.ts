// Builds what is released, and reads from the source maps which files went into it.
import { exec } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MAX_BUNDLE_BYTES = 7_000_000;
/** Hermes has no compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

async function runCommand(command, directory) {
  await promisify(exec)(command, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.solapa.example',
    },
  });
}

async function readJson(file) {
  return JSON.parse(await readFile(path.join(ROOT_DIRECTORY, file), 'utf8'));
}

/** The top-level directories of `files`, which are relative to the project's root. */
function listTopDirectories(files) {
  return [...new Set(files.map(file => file.split('/')[0]))].sort();
}

describe('the phone bundles', () => {
  async function findBundle(platform) {
    const { fileMetadata } = await readJson('app/dist/metadata.json');
    return `app/dist/${fileMetadata[platform].bundle}`;
  }

  beforeAll(() =>
    runCommand(
      `npx expo export --source-maps ${CAN_COMPILE_BYTECODE ? '' : '--no-bytecode'}`,
      'app',
    ),
  );

  test.each(['ios', 'android'])(
    '%s holds only the app, the contract and libraries',
    async platform => {
      const { sources } = await readJson(`${await findBundle(platform)}.map`);
      const files = sources
        .filter(source => !source.startsWith('\0'))
        .map(source => source.slice(1));

      expect(listTopDirectories(files)).toEqual(['app', 'contract', 'node_modules']);
      expect(
        files.filter(file => /^(app|contract)\/test\/|@solapa\/|react-native-web\//.test(file)),
      ).toEqual([]);
    },
  );

  test.each(['ios', 'android'])('%s is within the size limit', async platform => {
    const { size } = await stat(path.join(ROOT_DIRECTORY, await findBundle(platform)));

    expect(size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});

describe('the built backend', () => {
  beforeAll(() => runCommand('npm run build', 'backend'));

  test.each(['server', 'admin'])('%s.js holds only the backend and the contract', async name => {
    const { sources, sourcesContent } = await readJson(`backend/dist/${name}.js.map`);
    const files = sources.map(source => path.posix.join('backend/dist', source));

    expect(listTopDirectories(files)).toEqual(['backend', 'contract']);
    expect(files.filter(file => !/^\w+\/src\//.test(file))).toEqual([]);
    expect(sourcesContent.filter(text => text.includes('@solapa/dev'))).toEqual([]);
  });
});
