import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createFixtures } from '../../../test/support/fixtures';
import { openDatabase } from '../../src/database/connection';
import { createEnvironment } from './testBackend';

/** Runs an entry point of `backend/src` in a process of its own. */
export function spawnEntry(name, variables, commandArguments = []) {
  const entry = fileURLToPath(new URL(`../../src/${name}.ts`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entry, ...commandArguments], {
    env: { ...process.env, ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal = 'SIGKILL') => (child.kill(signal), exit);
  onTestFinished(() => stop());
  return { child, exit, stop, getOutput: () => output };
}

export async function startServerProcess(variables) {
  const server = spawnEntry('server', variables);
  const url = await new Promise((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const match = /listening at (http:[^"]+)/.exec(server.getOutput());
      if (match) resolve(match[1]);
    });
    server.exit.then(({ output }) => reject(new Error(`The server exited: ${output}`)));
  });
  const restart = () => startServerProcess({ ...variables, PORT: new URL(url).port });
  return { ...server, url, restart };
}

/** A production server on a database of its own, with fixtures for it, until the test ends. */
export async function startDeployment() {
  const environment = await createEnvironment();
  const { db } = await openDatabase(environment.variables.DATABASE_URL);
  onTestFinished(async () => {
    await db.destroy();
    await environment.remove();
  });
  const server = await startServerProcess(environment.variables);
  return { environment, server, ...createFixtures(db, server.url) };
}
