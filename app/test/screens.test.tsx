import { act, screen, within } from '@testing-library/react-native';
import { BlurTargetView, BlurView } from 'expo-blur';
import { RefreshControl } from 'react-native';
import { advanceTime, createSignedInPhone, fill, press } from './support/renderApp';

async function openDebate() {
  const phone = await createSignedInPhone();
  await phone.launch('solapa://debates/9');
  await screen.findByText('En vivo');
  return phone;
}

async function refreshFeed(server, activity) {
  await screen.findByText('Seguí lectores o libros para ver actividad');
  const { book, user, createdAt } = server.state.debate;
  server.state.feed = [
    {
      id: '1',
      type: 'status',
      status: 'reading',
      stars: null,
      content: null,
      book,
      user,
      createdAt,
      ...activity,
    },
  ];
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('pulling the feed down refetches it', async () => {
  await refreshFeed((await createSignedInPhone()).server, {});
  expect(await screen.findByText('empezó a leer · ahora')).toBeOnTheScreen();
});

test('a render error shows a way to restart, and is reported without the token', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { server } = await createSignedInPhone();
  await refreshFeed(server, { book: null });
  expect(await screen.findByLabelText('Volver a empezar')).toBeOnTheScreen();
  await advanceTime(100);
  expect(server.requests.find(({ route }) => route === 'POST /usage/crashes')).toMatchObject({
    token: undefined,
  });
  consoleError.mockRestore();
});

test('screen views are sent without the token', async () => {
  const { server } = await createSignedInPhone();
  await advanceTime(31_000);
  const { token, config } = server.requests.find(({ route }) => route === 'POST /usage');
  expect({ token, ...JSON.parse(config.data) }).toEqual({
    token: undefined,
    screens: ['Welcome', 'Feed'],
    searches: [],
  });
});

test('an answer shows as pending while the server is slow', async () => {
  const { server } = await openDebate();
  server.faults.set({ delayMs: 5000 });
  await fill('Tu respuesta', 'Salteado');
  await press('Enviar');
  expect(screen.getByText(/enviando…/)).toBeOnTheScreen();
  await advanceTime(5100);
  expect(screen.queryByText(/enviando…/)).toBeNull();
  expect(screen.getAllByText('Salteado')).toHaveLength(1);
});

test('a retry after a lost response makes one answer', async () => {
  const { server } = await openDebate();
  act(() => server.emitter.setConnected(false));
  server.losesResponses = true;
  await fill('Tu respuesta', 'Salteado');
  await press('Enviar');
  await screen.findByLabelText('Reintentar');

  server.losesResponses = false;
  await press('Reintentar');
  await advanceTime(100);

  expect(server.state.answersByKey.size).toBe(1);
  expect(screen.getAllByText('Salteado')).toHaveLength(1);
});

test('an answer that failed is still there after a restart', async () => {
  const { server, launch } = await openDebate();
  server.faults.set({ failWith: 500, requestCount: 1 });
  await fill('Tu respuesta', 'No me pierdas');
  await press('Enviar');
  await launch('solapa://debates/9');
  expect(await screen.findByText('No me pierdas')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reintentar')).toBeOnTheScreen();
});

test('the answer box is inside the view that avoids the keyboard', async () => {
  await openDebate();
  const [avoidingView] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });
  expect(within(avoidingView).getByLabelText('Tu respuesta')).toBeOnTheScreen();
});

test("a spoiler's blur has the target and method that Android needs", async () => {
  await openDebate();
  await fill('Tu respuesta', 'Muere');
  await press('Contiene spoilers');
  await press('Enviar');
  await screen.findByLabelText('Spoiler · tocá para ver');
  const { blurTarget, blurMethod } = screen.UNSAFE_getByType(BlurView).props;
  expect(blurTarget).toBe(screen.UNSAFE_getByType(BlurTargetView).props.ref);
  expect(blurMethod).toBe('dimezisBlurViewSdk31Plus');
});

test('a link with a malformed id does not reach the API as written', async () => {
  const { server, launch } = await createSignedInPhone();
  await launch('solapa://readers/..%2Faccount');
  expect(await screen.findByText('Ya no está disponible')).toBeOnTheScreen();
  expect(server.requests.map(({ config }) => config.url)).toContain('/users/0');
});
