import { expect, test } from './support/flowTest';

async function openQueue({ openApp, backend }, queueName) {
  const app = await openApp(await backend.createReader({ isModerator: true }));
  for (const button of ['Tu perfil', 'Ajustes', 'Moderación', queueName]) await app.press(button);
  return app;
}

test('a suggestion by ISBN is approved, notified and searchable', async ({ openApp, backend }) => {
  const app = await openApp(await backend.createReader(), '/discover');
  await app.search('978-987-00-0001-3');
  await app.press('Sugerir este libro');
  await expect(app.find('textbox', 'Título')).toHaveValue('El faro de las polillas');
  await app.press('Enviar sugerencia');
  await expect(app.findText('Recibimos tu sugerencia')).toBeVisible();

  const moderatorApp = await openQueue({ openApp, backend }, 'Sugerencias');
  await moderatorApp.press('Aprobar');
  await moderatorApp.check('Misterio');
  await moderatorApp.press('Aprobar');

  await app.openTab('Notificaciones, 1 sin leer');
  await expect(app.find('link', /^Sumamos «El faro de las polillas»/)).toBeVisible();
  await app.openTab('Descubrir');
  await app.search('faro polillas');
  await expect(app.find('link', /^El faro de las polillas, de Amparo Quiroga/)).toBeVisible();
});

test('a suggestion with a known ISBN is blocked with a link to the book', async ({
  openApp,
  backend,
}) => {
  const book = await backend.createBook({ isbns: ['9780804429573'] });
  const app = await openApp(await backend.createReader(), '/suggestions');
  await app.press('Sugerir un libro');
  await app.fill('ISBN (opcional)', '080442957x');
  await app.fill('Título', 'Otro título');
  await app.fill('Autor', 'Eva Sol');
  await app.press('Enviar sugerencia');
  await expect(app.find('alert')).toContainText('ya está en el catálogo');
  await app.press('Ver el libro');
  await expect(app.find('heading', book.title)).toBeVisible();
});

test('a reported review that a moderator hides is marked for its author', async ({
  openApp,
  backend,
}) => {
  const [author, reporter] = await backend.createReaders(2);
  const bookPath = `/books/${(await backend.createBook()).id}`;
  await author.post(`${bookPath}/reviews`, { body: 'Visitá mi tienda' });
  const reporterApp = await openApp(reporter, bookPath);
  for (const button of [/^Opciones/, 'Reportar', 'Spam o publicidad'])
    await reporterApp.press(button);
  await expect(reporterApp.findText('Gracias por avisar')).toBeVisible();

  await (await openQueue({ openApp, backend }, 'Reportes')).press('Ocultar');

  await expect.poll(() => reporter.getAll(`${bookPath}/reviews`)).toEqual([]);
  await expect((await openApp(author, bookPath)).findText('Oculto por moderación')).toBeVisible();
});
