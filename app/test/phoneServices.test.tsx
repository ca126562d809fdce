import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { Camera, mockCamera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createPhoneServices } from '../src/services/device/phoneServices';
import { advanceTime, createSignedInPhone, press } from './support/renderApp';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device',
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  const camera = { recordAsync: jest.fn(), stopRecording: jest.fn() };
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => camera);
    return createElement('CameraView', props);
  }
  return {
    mockCamera: camera,
    CameraView,
    Camera: {
      requestCameraPermissionsAsync: jest.fn(),
      requestMicrophonePermissionsAsync: jest.fn(),
    },
  };
});

const services = createPhoneServices('https://api.solapa.test');

async function openVideoComposer({ isMicrophoneGranted = true } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: isMicrophoneGranted });
  const phone = await createSignedInPhone();
  await phone.launch('solapa://books/7');
  await press('Videos');
  await press('Grabar video');
  return phone;
}

test('connectivity is checked against our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.solapa.test/health' }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('NetInfo state %j means online: %s', (state, expected) => {
  const listener = jest.fn();
  services.watchConnectivity(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('the token goes to the secure store, for this device only', async () => {
  await services.tokenStore.write('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('solapa.token', 'secret', {
    keychainAccessible: 'this-device',
  });
});

test.each(['pickCsv', 'pickImage', 'pickVideo'])('a cancelled %s gives null', async picker => {
  for (const mock of [getDocumentAsync, launchImageLibraryAsync])
    mock.mockResolvedValue({ canceled: true, assets: null });
  expect(await services.files[picker]('avatar')).toBeNull();
});

test("the gallery's duration is converted from milliseconds", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///clip.mov', duration: 30_500 }],
  });
  expect((await services.files.pickVideo()).durationSeconds).toBe(30.5);
});

test('a denied microphone is explained, with Settings and the gallery on offer', async () => {
  await openVideoComposer({ isMicrophoneGranted: false });
  await press('Grabar ahora');
  await press('Abrir Ajustes');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Elegir de la galería')).toBeOnTheScreen();
});

test('the camera records in video mode for at most 180 s, and the clip is previewed', async () => {
  mockCamera.recordAsync.mockResolvedValue({ uri: 'file:///recording.mov' });
  await openVideoComposer();
  await press('Grabar ahora');
  const { mode, onCameraReady } = screen.UNSAFE_getByType('CameraView').props;
  act(onCameraReady);
  await press('Empezar a grabar');

  expect([mode, mockCamera.recordAsync.mock.lastCall]).toEqual(['video', [{ maxDuration: 180 }]]);
  expect(screen.getByLabelText('Usar otro video')).toBeOnTheScreen();
});

test("an upload is multipart, with its fields before React Native's file descriptor", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///clip.mov', mimeType: 'video/quicktime', duration: 5000 }],
  });
  const { server } = await openVideoComposer();
  await press('Elegir de la galería');
  await press('Publicar');

  const { data, headers } = server.requests.find(({ route }) => route === 'POST /media').config;
  expect(headers['Content-Type']).toBe('multipart/form-data');
  expect(data.getParts()).toMatchObject([
    { fieldName: 'bookId', string: '7' },
    { fieldName: 'caption' },
    { fieldName: 'spoiler' },
    { fieldName: 'file', uri: 'file:///clip.mov', type: 'video/quicktime' },
  ]);
});

test("the platform's date picker sets the local calendar date", async () => {
  const { reader, launch } = await createSignedInPhone();
  await launch('solapa://books/7');
  for (const label of ['Agregar a mi biblioteca', 'Leído', 'Tu lectura', 'Fecha de fin'])
    await press(label);

  await act(async () =>
    screen
      .UNSAFE_getByType('DateTimePicker')
      .props.onValueChange({}, new Date(2025, 11, 31, 23, 30)),
  );
  if (Platform.OS === 'ios') await press('Guardar');
  await advanceTime(500);

  expect(reader.entries[7].finishedAt).toBe('2025-12-31');
});
