import { screen, waitFor } from '@testing-library/react-native';
import { advanceTime, createSignedInPhone, press, signIn } from './support/renderApp';

async function rateWhileOffline() {
  const phone = await createSignedInPhone();
  await phone.launch('solapa://books/7');
  await screen.findByText('Sin calificaciones');
  phone.server.isReachable = false;
  await press('4 estrellas');
  return phone;
}

async function expireSession({ server, reader }) {
  reader.token = 'another-token';
  server.isReachable = true;
  await screen.findByText('Tu sesión venció');
}

const listRatingRequests = server =>
  server.requests.filter(({ route }) => route === 'PUT /books/:id/rating');

test('a cold start without a connection shows the visited book and its pending rating', async () => {
  const { launch } = await rateWhileOffline();
  await launch('solapa://books/7');
  expect(await screen.findByLabelText('4.0 de promedio, 1 calificación')).toBeOnTheScreen();
  expect(await screen.findByText('Pendiente de enviar')).toBeOnTheScreen();
});

test('a queued change survives an expired session', async () => {
  const phone = await rateWhileOffline();
  await expireSession(phone);
  await signIn(phone.reader);
  await waitFor(() => expect(phone.reader.ratings).toEqual({ 7: 4 }));
});

test('a queued change is never sent as another account', async () => {
  const phone = await rateWhileOffline();
  await expireSession(phone);
  await signIn(phone.server.state.readers[1]);
  await advanceTime(60_000);
  expect(phone.server.state.readers.map(reader => reader.ratings)).toEqual([{}, {}]);
});

test('ratings that supersede each other are sent as one', async () => {
  const { server, reader } = await rateWhileOffline();
  await press('2 estrellas');
  await press('5 estrellas');
  Object.assign(server, { isReachable: true, requests: [] });
  await advanceTime(60_000);
  expect(listRatingRequests(server)).toHaveLength(1);
  expect(reader.ratings).toEqual({ 7: 5 });
});

test('nothing is sent during a Retry-After', async () => {
  const { server } = await rateWhileOffline();
  server.faults.set({ failWith: 429, requestCount: 1 });
  Object.assign(server, { isReachable: true, requests: [] });
  await press('3 estrellas');
  await advanceTime(100);
  await press('5 estrellas');
  await advanceTime(700);
  expect(listRatingRequests(server)).toHaveLength(1);
  await advanceTime(500);
  expect(listRatingRequests(server)).toHaveLength(2);
});

test('a refused change is undone with a message, and the next one is still sent', async () => {
  const DatePicker = ({ onClose }) => void setTimeout(() => onClose('2026-01-05'));
  const { server, reader, launch } = await createSignedInPhone({ DatePicker });
  await launch('solapa://books/7');
  for (const label of ['Agregar a mi biblioteca', 'Leído', 'Tu lectura']) await press(label);
  await advanceTime(500);
  server.isReachable = false;
  await press('Fecha de fin');
  await screen.findByText('5 de enero de 2026');
  await press('4 estrellas');

  reader.entries[7].readings[0].startedAt = '2026-02-01';
  server.isReachable = true;

  expect(await screen.findByText('Deshicimos un cambio en «Rayuela»')).toBeOnTheScreen();
  expect(screen.queryByText('5 de enero de 2026')).toBeNull();
  await waitFor(() => expect(reader.ratings).toEqual({ 7: 4 }));
});
