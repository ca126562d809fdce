import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: async () => true }),
}));
jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    play: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  };
  return { VideoView: 'VideoView', useVideoPlayer: () => player };
});

// A phone has React Native's FormData, not Node's.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
