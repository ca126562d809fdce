import { readdirSync } from 'node:fs';
import { createForm } from '../support/apiClient';
import { createClip } from '../support/videoClips';
import { expect, PASSWORD, test, TODAY } from './support/flowTest';

test('sign-up and first book', async ({ openApp }) => {
  const app = await openApp();
  await app.openTab('Quiero una cuenta');
  await app.fill('Correo', 'primera@example.test');
  await app.fill('Nombre de usuario', 'primera');
  await app.fill('Contraseña', PASSWORD);
  await app.press('Crear cuenta');
  await app.press('Continuar');
  await app.search('cortazar rayuela');
  await expect(app.find('link')).toHaveCount(1);
  await app.press('Quiero leer Rayuela');
  await app.press('Empezar');
  await expect(app.findText('Seguí lectores o libros para ver actividad')).toBeVisible();

  await app.openTab('Biblioteca');

  await expect(app.find('tab', 'Quiero leer: 1')).toBeVisible();
  await expect(app.find('link', /^Rayuela/)).toBeVisible();
});

test("a visitor's write leads to sign-in and back", async ({ openApp, backend }) => {
  const book = await backend.createBook();
  const app = await openApp(null, `/books/${book.id}`);
  await app.choose('4 estrellas');
  await app.signIn(await backend.createReader());
  await expect(app.find('heading', book.title)).toBeVisible();
});

test('a wrong password is explained', async ({ openApp, backend }) => {
  const app = await openApp();
  await app.fill('Correo', (await backend.createReader()).email);
  await app.fill('Contraseña', 'incorrecta');
  await app.press('Iniciar sesión');
  await expect(app.find('alert')).toHaveText('El correo o la contraseña no son correctos.');
});

test('password reset with the mailed code', async ({ openApp, backend }) => {
  const { email } = await backend.createReader();
  const findMail = () => backend.mails.find(mail => mail.to.includes(email));
  const app = await openApp();
  await app.press('Olvidé mi contraseña');
  await app.fill('Correo', email);
  await app.press('Enviar código');
  await expect.poll(findMail).toBeDefined();

  await app.fill('Código', /\d{6}/.exec(findMail().text)[0]);
  await app.fill('Contraseña nueva', 'otra contraseña');
  await app.press('Cambiar la contraseña');

  await expect(app.find('button', 'Tu perfil')).toBeVisible();
});

test("signing out clears the device's cache", async ({ openApp, backend }) => {
  const reader = await backend.createReader();
  await reader.put(`/library/${(await backend.createBook({ title: 'Lectura secreta' })).id}`, {
    status: 'want',
    today: TODAY,
  });
  const app = await openApp(reader);
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Lectura secreta');

  for (const button of ['Tu perfil', 'Cerrar sesión', 'Cerrar sesión']) await app.press(button);

  await expect(app.find('button', 'Iniciar sesión')).toBeVisible();
  expect(await readStorage()).not.toMatch(/Lectura secreta|example\.test|token/);
});

async function submitDeletion(app, password) {
  for (const button of ['Tu perfil', 'Ajustes', 'Eliminar mi cuenta']) await app.press(button);
  await app.fill('Contraseña', password);
  await app.press('Eliminar para siempre');
}

test('a wrong password on deletion keeps the reader signed in', async ({ openApp, backend }) => {
  const app = await openApp(await backend.createReader());
  await submitDeletion(app, 'incorrecta');
  await expect(app.findText('La contraseña no es correcta.')).toBeVisible();
});

test('account deletion removes reviews, videos, files and the library', async ({
  openApp,
  backend,
}) => {
  const reader = await backend.createReader();
  const book = await backend.createBook();
  await reader.put(`/library/${book.id}`, { status: 'read', today: TODAY });
  await reader.post(`/books/${book.id}/reviews`, { body: 'Inolvidable', stars: 5 });
  const { mediaId } = await reader.post('/media', createForm(createClip(), { bookId: book.id }));
  await expect.poll(() => backend.visitor.getAll(`/books/${book.id}/videos`)).toHaveLength(1);
  const app = await openApp(reader);

  await submitDeletion(app, PASSWORD);

  await expect(app.findText('Eliminamos tu cuenta')).toBeVisible();
  await app.page.goto(`/books/${book.id}`);
  await expect(app.findText('Todavía no hay reseñas')).toBeVisible();
  await app.openTab('Videos');
  await expect(app.findText('Todavía no hay videos')).toBeVisible();
  await app.page.goto(`/readers/${reader.id}`);
  await expect(app.findText('Ya no está disponible')).toBeVisible();
  await expect.poll(() => readdirSync(backend.mediaDirectory)).not.toContain(mediaId);
});
