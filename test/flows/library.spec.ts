import { readFileSync } from 'node:fs';
import { expect, test, TODAY } from './support/flowTest';

const getEntries = reader => reader.getAll(`/users/${reader.id}/library`);

async function pickStatus(app, status) {
  await app.press(/^(Estado:|Agregar a mi biblioteca)/);
  await app.choose(status);
}

async function openNewBook({ openApp, backend }, status = undefined, options = {}) {
  const reader = await backend.createReader();
  const book = await backend.createBook({ pages: 200 });
  if (status) await reader.put(`/library/${book.id}`, { status, today: TODAY });
  const app = await openApp(reader, `/books/${book.id}`, options);
  await expect(app.findText('Todavía no hay reseñas')).toBeVisible();
  return { reader, book, app };
}

test('two readers rate an unrated book', async ({ openApp, backend }) => {
  const { book, app: first } = await openNewBook({ openApp, backend });
  await expect(first.findText('Sin calificaciones')).toBeVisible();
  await first.choose('4 estrellas');
  const second = await openApp(await backend.createReader(), `/books/${book.id}`);
  await second.choose('2 estrellas');
  await expect(second.find('link', '3.0 de promedio, 2 calificaciones')).toBeVisible();

  await first.choose('5 estrellas');

  await expect(first.find('link', '3.5 de promedio, 2 calificaciones')).toBeVisible();
});

test('reading dates are filled in, and a finish before the start is refused', async ({
  openApp,
  backend,
}) => {
  const { app } = await openNewBook({ openApp, backend });
  await app.page.clock.setFixedTime('2026-06-15T15:00:00Z');
  await pickStatus(app, 'Leyendo');
  await pickStatus(app, 'Leído');
  await app.press('Tu lectura');
  await expect(app.findText('15 de junio de 2026')).toHaveCount(2);

  await app.press('Fecha de fin');
  await app.fill('Fecha de fin', '2026-06-01');
  await app.press('Guardar');

  await expect(app.find('alert')).toHaveText(
    'La fecha de fin no puede ser anterior a la de inicio.',
  );
});

test("a finish at 23:30 on New Year's Eve in Mexico City is in that year's log", async ({
  openApp,
  backend,
}) => {
  const { reader, app } = await openNewBook({ openApp, backend }, undefined, {
    timezoneId: 'America/Mexico_City',
  });
  await app.page.clock.setFixedTime('2027-01-01T05:30:00Z');
  await pickStatus(app, 'Leído');
  await app.press('Volver');
  await app.openTab('Biblioteca');
  await expect(app.find('link', 'Tu 2026, 1 libro')).toBeVisible();
  await expect.poll(() => getEntries(reader)).toMatchObject([{ finishedAt: '2026-12-31' }]);
});

test('picking Leyendo on a read book can start a re-read', async ({ openApp, backend }) => {
  const { reader, app } = await openNewBook({ openApp, backend }, 'read');
  await pickStatus(app, 'Leyendo');
  await app.press('Sí, lo estoy releyendo');
  await expect
    .poll(() => getEntries(reader))
    .toMatchObject([{ readings: [{ finishedAt: TODAY }, { finished: false }] }]);
});

test('the current page shows as progress', async ({ openApp, backend }) => {
  const { app } = await openNewBook({ openApp, backend }, 'reading');
  await app.press('Tu lectura');
  await app.fill('¿Por qué página vas?', '50');
  await app.press('Guardar la página');
  await expect(app.findText(/^Página 50 de 200/)).toBeVisible();
});

test('a removal can be undone, dates included', async ({ openApp, backend }) => {
  const { reader, app } = await openNewBook({ openApp, backend }, 'read');
  await app.press('Estado: Leído');
  await app.press('Quitar de mi biblioteca');
  await expect.poll(() => getEntries(reader)).toEqual([]);
  await app.press('Deshacer');
  await expect
    .poll(() => getEntries(reader))
    .toMatchObject([{ status: 'read', finishedAt: TODAY }]);
});

test('a rating made offline is saved on reconnecting', async ({ openApp, backend }) => {
  const { book, app } = await openNewBook({ openApp, backend });
  await app.setOffline(true);
  await app.choose('4 estrellas');
  await expect(app.findText('Pendiente de enviar')).toBeVisible();

  await app.setOffline(false);

  await expect(app.findText('Pendiente de enviar')).toBeHidden();
  expect(await backend.visitor.get(`/books/${book.id}`)).toMatchObject({
    ratingSum: 4,
    ratingCount: 1,
  });
});

test('changes survive a restart while the backend is unreachable', async ({ openApp, backend }) => {
  const { reader, book, app } = await openNewBook({ openApp, backend }, 'want');
  await app.page.route(`${backend.url}/**`, route => route.abort());
  await app.choose('5 estrellas');
  await pickStatus(app, 'Leído');
  await expect(app.findText('Pendiente de enviar')).toBeVisible();

  await app.page.reload();
  await expect(app.find('radio', '5 estrellas')).toBeChecked();
  await app.page.goto('/library');
  await app.search(book.title);
  await expect(app.find('tab', 'Leído: 1')).toBeVisible();
  await expect(app.findText('Pendiente de enviar')).toBeVisible();
  await app.page.unrouteAll();

  await expect.poll(() => getEntries(reader)).toMatchObject([{ status: 'read', stars: 5 }]);
});

for (const timezoneId of ['America/Lima', 'Europe/Madrid']) {
  test(`an imported finish date shows as that day in ${timezoneId}`, async ({
    openApp,
    backend,
  }) => {
    const app = await openApp(await backend.createReader(), '/library', { timezoneId });
    await app.press('Importar mi biblioteca');
    await app.pickFile(
      'Elegir el archivo CSV',
      'goodreads.csv',
      'Title;Author;Exclusive Shelf;Date Read\r\nRayuela;Julio Cortázar;read;2024/03/01',
    );
    await app.press('Importar');
    await app.press('Ver mi biblioteca');
    await expect(app.findText('Terminado el 1 mar 2024')).toBeVisible();
  });
}

test('the export is a CSV that a spreadsheet opens as UTF-8', async ({ openApp, backend }) => {
  const { book, app } = await openNewBook({ openApp, backend }, 'read');
  await app.page.goto('/library');
  const download = app.page.waitForEvent('download');
  await app.press('Más opciones de la biblioteca');
  await app.press('Exportar como CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    new RegExp(`^\ufeff"Título".*\r\n"${book.title}"`),
  );
});
