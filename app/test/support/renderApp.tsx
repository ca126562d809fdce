import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMemoryServer } from '../../../test/standIns/memoryServer';
import { createPhoneServices } from '../../src/services/device/phoneServices';
import { SolapaApp } from '../../src/SolapaApp';

export const advanceTime = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function press(label) {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.press(control));
}

export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function signIn({ account, password }) {
  await fill('Correo', account.email);
  await fill('Contraseña', password);
  await press('Iniciar sesión');
  await screen.findByLabelText('Tu perfil');
}

/** A phone with the real device services, the in-memory server, and its first reader signed in. */
export async function createSignedInPhone(serviceOverrides = {}) {
  const server = createMemoryServer();
  let storedToken = null;
  const services = {
    ...createPhoneServices('https://api.solapa.test'),
    httpAdapter: server.adapter,
    connectRealtime: () => server.emitter,
    tokenStore: {
      read: async () => storedToken,
      write: async token => (storedToken = token),
      clear: async () => (storedToken = null),
    },
    ...serviceOverrides,
  };
  let app;

  /** A cold start, optionally from a link. */
  async function launch(link = null) {
    await advanceTime(1000);
    app?.unmount();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
    app = render(<SolapaApp services={services} />);
    await advanceTime(200);
  }

  await launch();
  await signIn(server.state.readers[0]);
  return { server, reader: server.state.readers[0], launch };
}
