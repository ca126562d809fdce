import { expect, test, TODAY } from './support/flowTest';

const listTitles = app =>
  app
    .find('link')
    .evaluateAll(links =>
      links
        .toSorted((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map(link => link.ariaLabel.split(', de ')[0]),
    );

test('a genre, two tropes, an exclusion and nothing already shelved', async ({
  openApp,
  backend,
}) => {
  const reader = await backend.createReader();
  const [shelved, ...expected] = await reader.getAll(
    '/books?genres=romantasy&tropes=enemies-to-lovers,slow-burn&exclude=triangulo-amoroso',
  );
  await reader.put(`/library/${shelved.id}`, { status: 'read', today: TODAY });
  const app = await openApp(reader, '/discover');

  for (const button of ['Romantasy', /^Enemies to lovers/, 'Filtros']) await app.press(button);
  await app.toggle('Ocultar los que ya tengo');
  await app.search('fuego lento');
  await app.check('Incluir Slow burn');
  await app.search('love triangle');
  await app.check('Excluir Triángulo amoroso');
  await app.press(new RegExp(`^Ver ${expected.length} libro`));

  expect(expected).not.toEqual([]);
  await expect.poll(() => listTitles(app)).toEqual(expected.map(book => book.title));
});

test("typing a trope's alias offers its chip", async ({ openApp }) => {
  const app = await openApp(null, '/discover');
  await app.search('relación falsa');
  await app.press('Filtrar por Fake dating');
  await expect(app.find('button', 'Fake dating, incluido')).toBeVisible();
  await expect(app.find('link').first()).toBeVisible();
});

test('a late response does not replace a newer one', async ({ openApp }) => {
  const app = await openApp(null, '/discover');
  const heldRoutes = [];
  await app.page.route(/\/books\?.*q=rayuela/, route => heldRoutes.push(route));
  await app.search('rayuela');
  await expect.poll(() => heldRoutes).not.toEqual([]);
  await app.search('pedro paramo');
  await expect.poll(() => listTitles(app)).toEqual(['Pedro Páramo']);

  await heldRoutes[0].continue();
  await app.page.waitForTimeout(300);

  expect(await listTitles(app)).toEqual(['Pedro Páramo']);
});

test('filters and scroll position survive a visit to a book', async ({ openApp }) => {
  const app = await openApp(null, '/discover');
  const getBookAtCentre = () =>
    app.page.evaluate(() => document.elementFromPoint(150, 400).closest('[role=link]')?.ariaLabel);
  await app.press('Juvenil');
  await app.find('link').first().hover();
  await app.page.mouse.wheel(0, 1500);
  await app.page.waitForTimeout(500);
  const bookBefore = await getBookAtCentre();

  await app.page.mouse.click(150, 400);
  await expect(app.find('tab', 'Reseñas')).toBeVisible();
  await app.press('Volver');

  await expect.poll(getBookAtCentre).toBe(bookBefore);
});

test('no results offers to drop a filter', async ({ openApp }) => {
  const app = await openApp(null, '/discover');
  await app.press('Thriller');
  await app.search('rayuela');
  await app.press('Quitar «Thriller»');
  await expect.poll(() => listTitles(app)).toEqual(['Rayuela']);
});

test('favourites that match no book together still fill Discover', async ({ openApp, backend }) => {
  const reader = await backend.createReader();
  await reader.patch('/account', { favoriteGenres: ['poesia'], favoriteTropes: ['mafia'] });
  const app = await openApp(reader, '/discover');
  await expect(app.find('button', 'Poesía, incluido')).toBeVisible();
  await app.press('Ver todo: Con tus favoritos');
  await expect(app.find('link').first()).toBeVisible();
});

test('a recent search stays on the device', async ({ openApp }) => {
  const app = await openApp(null, '/discover');
  await app.search('borges');
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('borges');
  await app.page.reload();
  await expect(app.find('button', 'borges')).toBeVisible();
});

test('a spoiler trope is concealed on a book until asked for', async ({ openApp, backend }) => {
  const app = await openApp(
    null,
    `/books/${(await backend.createBook({ tropes: ['traicion'] })).id}`,
  );
  await expect(app.find('button', 'Ver 1 tropo con spoiler')).toBeVisible();
  expect(await app.page.content()).not.toContain('Traición');
  await app.press('Ver 1 tropo con spoiler');
  await expect(app.find('link', 'Traición')).toBeVisible();
});
