import { expect, test } from './support/flowTest';

async function openDebate(openApp, reader, debate) {
  const app = await openApp(reader, `/debates/${debate.id}`);
  await expect(app.findText(/^En vivo/)).toBeVisible();
  return app;
}

async function sendAnswer(app, text) {
  await app.fill('Tu respuesta', text);
  await app.press('Enviar');
}

/** A debate by `reader`, in which `other` has written "Respuesta 1" to "Respuesta N". */
async function createThread(backend, answerCount) {
  const [reader, other] = await backend.createReaders(2);
  const debate = await backend.createDebate(reader);
  const answers = await backend.query(
    `insert into contents (kind, book_id, debate_id, user_id, body)
     select 'answer', $1, $2, $3, 'Respuesta ' || n from generate_series(1, $4::int) n returning id`,
    [debate.bookId, debate.id, other.id, answerCount],
  );
  const addAnswer = (body, fields = {}) =>
    other.post(`/debates/${debate.id}/answers`, { body, ...fields });
  return { reader, other, debate, answers, addAnswer };
}

test('an answer and its count appear live on another device', async ({ openApp, backend }) => {
  const { reader, other, debate } = await createThread(backend, 0);
  const first = await openDebate(openApp, reader, debate);
  const second = await openDebate(openApp, other, debate);
  await expect(first.findText('En vivo · 2 personas acá')).toBeVisible();

  await sendAnswer(second, 'Me encantó');

  await expect(first.findText('Me encantó')).toBeVisible();
  await expect(first.findText(/· 1 respuesta$/)).toBeVisible();
});

test('a reader who loses the connection catches up on replies, edits and deletions', async ({
  openApp,
  backend,
}) => {
  const { reader, other, debate } = await createThread(backend, 2);
  const first = await openDebate(openApp, reader, debate);
  const second = await openDebate(openApp, other, debate);
  const openOptions = text =>
    second.find('article').filter({ hasText: text }).getByLabel('Opciones').click();
  await sendAnswer(first, 'Yo no lo entendí');
  await expect(second.findText('Yo no lo entendí')).toBeVisible();
  await first.setOffline(true);
  await expect(first.findText('Reconectando…')).toBeVisible();

  await second.press(`Responder a ${reader.displayName}`);
  await sendAnswer(second, 'Releé el capítulo dos');
  await openOptions('Respuesta 1');
  await second.press('Editar');
  await second.fill('Respuesta', 'Respuesta corregida');
  await second.press('Guardar');
  await openOptions('Respuesta 2');
  await second.press('Eliminar');
  await second.press('Eliminar');
  await expect(second.findText('Respuesta 2')).toBeHidden();
  await expect(first.findText('Respuesta 2')).toBeVisible();
  await first.setOffline(false);

  for (const app of [first, second]) {
    await expect(app.findText(/^En vivo/)).toBeVisible();
    await expect(app.findText('Respuesta corregida')).toBeVisible();
    await expect(app.find('article').filter({ hasText: 'Releé el capítulo dos' })).toContainText(
      'Yo no lo entendí',
    );
    await expect(app.find('article')).toHaveCount(3);
    await expect(app.findText(/· 3 respuestas$/)).toBeVisible();
  }
});

test('an answer sent offline keeps its text and can be retried', async ({ openApp, backend }) => {
  const { reader, debate } = await createThread(backend, 0);
  const app = await openDebate(openApp, reader, debate);
  await app.setOffline(true);
  await sendAnswer(app, 'Desde el subte');
  await expect(app.find('alert')).toContainText('Sin conexión');
  await app.setOffline(false);
  await app.press('Reintentar');
  await expect
    .poll(() => reader.getAll(`/debates/${debate.id}/answers`))
    .toMatchObject([{ body: 'Desde el subte' }]);
});

test('a draft survives a restart', async ({ openApp, backend }) => {
  const { reader, debate } = await createThread(backend, 0);
  const app = await openDebate(openApp, reader, debate);
  await app.fill('Tu respuesta', 'A medio escribir');
  await app.page.reload();
  await expect(app.find('textbox', 'Tu respuesta')).toHaveValue('A medio escribir');
});

test('a returning reader lands on the first unread answer', async ({ openApp, backend }) => {
  const { reader, debate, answers } = await createThread(backend, 200);
  await reader.put(`/debates/${debate.id}/read-marker`, { answerId: answers[119].id });
  const app = await openDebate(openApp, reader, debate);
  await expect(app.findText('Nuevas')).toBeInViewport();
  await expect(app.findText('Respuesta 121')).toBeInViewport();
});

test('paging back from the middle reaches the first answer', async ({ openApp, backend }) => {
  const { debate, answers } = await createThread(backend, 100);
  const app = await openApp(null, `/debates/${debate.id}?answerId=${answers[79].id}`);
  await expect(app.findText('Respuesta 80')).toBeInViewport();
  for (const expected of ['Respuesta 20', 'Respuesta 1']) {
    await app.press('Ver respuestas anteriores');
    await expect(app.findText(expected)).toBeVisible();
  }
});

test('only answers that were on screen count as read', async ({ openApp, backend }) => {
  const { reader, debate } = await createThread(backend, 25);
  await openDebate(openApp, reader, debate);
  const getUnreadCount = async () => (await reader.getAll('/debates/followed'))[0].unreadCount;
  await expect.poll(getUnreadCount).toBeLessThan(25);
  expect(await getUnreadCount()).toBeGreaterThan(10);
});

test('new answers show a pill instead of moving what is being read', async ({
  openApp,
  backend,
}) => {
  const { reader, debate, addAnswer } = await createThread(backend, 80);
  const app = await openDebate(openApp, reader, debate);
  const positionBefore = await app.findText('Respuesta 2').boundingBox();

  for (const body of ['Nueva A', 'Nueva B', 'Nueva C']) await addAnswer(body);

  await expect(app.find('button', '3 respuestas nuevas')).toBeVisible();
  expect(await app.findText('Respuesta 2').boundingBox()).toEqual(positionBefore);
  await app.press('3 respuestas nuevas');
  await expect(app.findText('Nueva C')).toBeInViewport();
  await expect(app.find('button', /respuestas? nuevas?/)).toBeHidden();
});

test('answering from the top of a long thread shows the answer', async ({ openApp, backend }) => {
  const { reader, debate } = await createThread(backend, 100);
  const app = await openDebate(openApp, reader, debate);
  await sendAnswer(app, 'La última palabra');
  await expect(app.findText(/enviando…/)).toBeHidden();
  await expect(app.findText('La última palabra')).toBeInViewport();
});

test('a quotation jumps to an answer that is not loaded', async ({ openApp, backend }) => {
  const { other, debate, answers, addAnswer } = await createThread(backend, 150);
  const reply = await addAnswer('Vuelvo a esto', { replyToId: answers[39].id });
  const app = await openApp(null, `/debates/${debate.id}?answerId=${reply.id}`);
  await app.press(`Ir a la respuesta de ${other.displayName}`);
  await expect(app.findText('Respuesta 40')).toBeInViewport();
});

test('a notification arrives live and opens the exact answer', async ({ openApp, backend }) => {
  const { reader, addAnswer } = await createThread(backend, 90);
  const app = await openApp(reader);
  await addAnswer('Justo esta');
  await app.openTab('Notificaciones, 1 sin leer');
  await app.openLink(/respondió en un debate/);
  await expect(app.find('article').filter({ hasText: 'Justo esta' })).toBeInViewport();
});

test("a spoiler answer's text is in no notification, toast or label", async ({
  openApp,
  backend,
}) => {
  const { reader, addAnswer } = await createThread(backend, 0);
  const app = await openApp(reader, '/notifications');
  await expect(app.findText('Estás al día')).toBeVisible();
  await addAnswer('El mayordomo', { spoiler: true });
  await expect(app.find('status')).toContainText('respondió');
  await app.openLink(/respondió en un debate/);
  await expect(app.find('button', 'Spoiler · tocá para ver')).toBeVisible();
  expect(await app.page.content()).not.toContain('mayordomo');
});

test('deleting a debate names its answers and closes it for others', async ({
  openApp,
  backend,
}) => {
  const { reader, other, debate } = await createThread(backend, 2);
  const author = await openDebate(openApp, reader, debate);
  const participant = await openDebate(openApp, other, debate);
  await author.press('Opciones de lo que publicaste');
  await author.press('Eliminar');
  await expect(author.find('alertdialog')).toContainText('2 respuestas');
  await author.press('Eliminar');
  await expect(participant.findText('Ya no está disponible')).toBeVisible();
});
