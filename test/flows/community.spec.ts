import { expect, test, TODAY } from './support/flowTest';

test('a private library shows neither books nor status activities', async ({
  openApp,
  backend,
}) => {
  const [owner, follower] = await backend.createReaders(2);
  await follower.put(`/follows/user/${owner.id}`);
  await owner.put(`/library/${(await backend.createBook()).id}`, {
    status: 'reading',
    today: TODAY,
  });
  const followerApp = await openApp(follower);
  await expect(followerApp.findText(/^empezó a leer/)).toBeVisible();

  const ownerApp = await openApp(owner, '/library');
  await ownerApp.press('Quién ve tu biblioteca: Público');
  await ownerApp.choose('Solo yo');
  await expect(ownerApp.find('button', 'Quién ve tu biblioteca: Solo yo')).toBeVisible();

  await followerApp.openTab('Inicio');
  await expect(followerApp.findText('Seguí lectores o libros para ver actividad')).toBeVisible();
  await followerApp.page.goto(`/readers/${owner.id}`);
  await expect(followerApp.findText('Biblioteca privada')).toBeVisible();
});

test("the feed shows a followed reader's debate above their earlier review, and nothing else", async ({
  openApp,
  backend,
}) => {
  const [author, follower, stranger] = await backend.createReaders(3);
  const book = await backend.createBook();
  await stranger.post(`/books/${book.id}/posts`, { body: 'Nadie me sigue' });
  const followerApp = await openApp(follower, `/readers/${author.id}`);
  await followerApp.press('Seguir');
  await expect(followerApp.find('button', 'Seguidor: 1')).toBeVisible();

  const authorApp = await openApp(author, `/books/${book.id}`);
  await authorApp.press('Escribir reseña');
  await authorApp.choose('4 estrellas');
  await authorApp.fill('¿Qué te pareció?', 'Una maravilla');
  await authorApp.press('Publicar');
  await authorApp.openTab('Debates');
  await authorApp.press('Abrir debate');
  await authorApp.fill('Pregunta', '¿Quién narra en realidad?');
  await authorApp.press('Publicar');
  await expect(authorApp.find('heading', '1 debate')).toBeVisible();

  await followerApp.page.goto('/feed');
  const getTop = async text => (await followerApp.findText(text).boundingBox()).y;
  expect(await getTop('¿Quién narra en realidad?')).toBeLessThan(await getTop('Una maravilla'));
  await expect(followerApp.find('link', new RegExp(`^${book.title},`))).toHaveCount(2);
});

test('a spoiler review is not rendered until it is tapped', async ({ openApp, backend }) => {
  const book = await backend.createBook();
  await (
    await backend.createReader()
  ).post(`/books/${book.id}/reviews`, { body: 'Al final se casan', spoiler: true });
  const app = await openApp(null, `/books/${book.id}`);
  await expect(app.find('button', 'Spoiler · tocá para ver')).toBeVisible();
  expect(await app.page.content()).not.toContain('se casan');
  await app.press('Spoiler · tocá para ver');
  await expect(app.findText('Al final se casan')).toBeVisible();
});

test('leaving a composer with unsaved text asks first', async ({ openApp, backend }) => {
  const app = await openApp(
    await backend.createReader(),
    `/books/${(await backend.createBook()).id}`,
  );
  await app.press('Escribir reseña');
  await app.fill('¿Qué te pareció?', 'Casi termino');
  await app.press('Volver');
  await app.press('Seguir acá');
  await expect(app.find('textbox', '¿Qué te pareció?')).toHaveValue('Casi termino');
});

test('a block hides a reader until it is undone', async ({ openApp, backend }) => {
  const [reader, other] = await backend.createReaders(2);
  const book = await backend.createBook();
  await other.post(`/books/${book.id}/reviews`, { body: 'Pésimo gusto' });
  const app = await openApp(reader, `/books/${book.id}`);
  for (const button of [/^Opciones/, /^Bloquear a/, 'Bloquear']) await app.press(button);
  await expect(app.findText('Todavía no hay reseñas')).toBeVisible();

  for (const button of ['Volver', 'Tu perfil', 'Ajustes', 'Lectores bloqueados', /^Desbloquear/])
    await app.press(button);
  await expect(app.findText('No bloqueaste a nadie')).toBeVisible();
  await app.page.goto(`/books/${book.id}`);
  await expect(app.findText('Pésimo gusto')).toBeVisible();
});

test('an edited profile shows at once', async ({ openApp, backend }) => {
  const app = await openApp(await backend.createReader());
  await app.press('Tu perfil');
  await app.press('Editar perfil');
  await app.fill('Nombre', 'Ana Paz');
  await app.press('Guardar');
  await expect(app.find('heading', 'Ana Paz')).toBeVisible();
});
