import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
}

export const BROWSER_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream'],
};

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'es-AR',
  timezoneId: 'America/Argentina/Buenos_Aires',
};

/** Builds the browser preview as a production bundle, in `dev/dist`. */
export function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function servePreview() {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(DEV_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ port: 0, host: '127.0.0.1' }), close: () => server.close() };
}

export async function openPreview(browser, { previewUrl, apiUrl, ...options }) {
  const context = await browser.newContext({ ...PHONE_CONTEXT, baseURL: previewUrl, ...options });
  await context.addInitScript(url => localStorage.setItem('preview:apiUrl', url), apiUrl);
  return context.newPage();
}

export async function submitSignIn(page, email, password) {
  await page.getByRole('textbox', { name: 'Correo' }).fill(email);
  await page.getByRole('textbox', { name: 'Contraseña' }).fill(password);
  const submitButton = page.getByRole('button', { name: 'Iniciar sesión', exact: true });
  await submitButton.click();
  await submitButton.waitFor({ state: 'detached' });
}
