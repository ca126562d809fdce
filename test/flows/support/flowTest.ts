import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { dropDatabase, ensureDatabase } from '../../../dev/backend/databases';
import { createDevBackend } from '../../../dev/backend/devBackend';
import { loadSamplesOnce } from '../../../dev/samples/loadSamples';
import { openPreview, servePreview, submitSignIn } from '../../support/browser';
import { createFixtures, PASSWORD } from '../../support/fixtures';

export { expect };
export { PASSWORD, TODAY } from '../../support/fixtures';

/** Finds controls as a screen reader would: by role and by exact name, or by a pattern. */
function createDevice(page) {
  const find = (role, name = undefined) => page.getByRole(role, { name, exact: true });
  const tap = (role, name) => find(role, name).first().click();
  return {
    page,
    find,
    findText: text =>
      page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)')),
    press: name => tap('button', name),
    openLink: name => tap('link', name),
    openTab: name => tap('tab', name),
    choose: name => tap('radio', name),
    toggle: name => tap('switch', name),
    check: name => tap('checkbox', name),
    fill: (name, text) => find('textbox', name).fill(text),
    search: text => find('searchbox').fill(text),
    signIn: ({ email, password = PASSWORD }) => submitSignIn(page, email, password),
    setOffline: isOffline => page.context().setOffline(isOffline),
    async pickFile(buttonName, name, content) {
      const chooser = page.waitForEvent('filechooser');
      await tap('button', buttonName);
      await (
        await chooser
      ).setFiles({
        name,
        mimeType: name.endsWith('.mp4') ? 'video/mp4' : 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
  };
}

export const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const databaseName = `solapa_flows_${process.pid}`;
      const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'solapa-media-'));
      const mails = [];
      await dropDatabase(databaseName);
      const server = await createDevBackend(
        { DATABASE_URL: await ensureDatabase(databaseName), MEDIA_DIR: mediaDirectory, PORT: '0' },
        mail => mails.push(mail),
      );
      const preview = await servePreview();
      await loadSamplesOnce(server.context.db);

      await provide({
        ...createFixtures(server.context.db, await server.listen()),
        previewUrl: preview.url,
        mediaDirectory,
        mails,
      });

      await preview.close();
      await server.close();
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens the app on a new device. A page error, or a request to another host, fails the test. */
  async openApp({ browser, backend }, provide) {
    const pages = [];
    const problems = [];

    await provide(async (reader = null, appPath = '/', options = {}) => {
      const page = await openPreview(browser, {
        previewUrl: backend.previewUrl,
        apiUrl: backend.url,
        ...options,
      });
      pages.push(page);
      page.on('pageerror', error => problems.push(error.stack));
      page.on(
        'request',
        request =>
          /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && problems.push(request.url()),
      );

      const device = createDevice(page);
      await page.goto(reader ? '/' : appPath);
      if (reader) await device.signIn(reader);
      if (reader && appPath !== '/') await page.goto(appPath);
      return device;
    });

    for (const page of pages) await page.context().close();
    await backend.visitor.put('/dev/faults', {});
    expect(problems).toEqual([]);
  },
});
