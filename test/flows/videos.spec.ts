import { createClip } from '../support/videoClips';
import { expect, test } from './support/flowTest';

async function openVideoComposer({ openApp, backend }, options = {}) {
  const app = await openApp(
    await backend.createReader(),
    `/books/${(await backend.createBook()).id}`,
    options,
  );
  await app.openTab('Videos');
  await app.press('Grabar video');
  return app;
}

test('a 30 s recording shows as processing, and then plays', async ({ openApp, backend }) => {
  const app = await openVideoComposer(
    { openApp, backend },
    { permissions: ['camera', 'microphone'] },
  );
  await app.press('Grabar ahora');
  await app.press('Empezar a grabar');
  await expect(app.findText(/^0:3\d de 3:00/)).toBeVisible({ timeout: 60_000 });
  await app.press('Terminar');
  await app.press('Publicar');

  await expect(app.findText(/^Procesando tu video/)).toBeVisible();
  await app.find('button', /^Reproducir el video, 0:[23]/).click({ timeout: 60_000 });
  await expect
    .poll(() => app.page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('a 200 s clip is refused before upload', async ({ openApp, backend }) => {
  const app = await openVideoComposer({ openApp, backend });
  await app.pickFile(
    'Elegir de la galería',
    'long.mp4',
    createClip({ seconds: 200, hasAudio: false }),
  );
  await expect(app.find('alert')).toContainText('dura más de 3 minutos');
  await expect(app.find('button', 'Publicar')).toBeDisabled();
});

test('a failed upload can be retried', async ({ openApp, backend }) => {
  const app = await openVideoComposer({ openApp, backend });
  await app.pickFile('Elegir de la galería', 'clip.mp4', createClip());
  await app.page.route('**/media', route => route.abort(), { times: 1 });
  await app.press('Publicar');
  await expect(app.find('alert')).toContainText('Sin conexión');
  await app.press('Reintentar');
  await expect(app.find('button', /^Reproducir el video/)).toBeVisible();
});

test('a cancelled upload keeps the clip in the composer', async ({ openApp, backend }) => {
  const app = await openVideoComposer({ openApp, backend });
  await app.pickFile('Elegir de la galería', 'clip.mp4', createClip());
  await app.page.route('**/media', () => undefined);
  await app.press('Publicar');
  await app.press('Cancelar la subida');
  await expect(app.find('button', 'Usar otro video')).toBeEnabled();
  await expect(app.find('alert')).toBeHidden();
});
