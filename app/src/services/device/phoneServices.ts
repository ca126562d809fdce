import NetInfo from '@react-native-community/netinfo';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import type { AppServices, TokenStore } from '../appServices';
import { createSocketConnection } from '../realtime/socketConnection';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneFiles } from './phoneFiles';
import { phoneRecorder } from './phoneRecorder';

const TOKEN_KEY = 'solapa.token';

const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: token =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

export function createPhoneServices(apiUrl: string): AppServices {
  // Must precede any subscription: by default, NetInfo on iOS probes one of Google's hosts.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  return {
    apiUrl,
    connectRealtime: token => createSocketConnection(apiUrl, token),
    // Null means that NetInfo has not finished checking.
    watchConnectivity: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
    watchUncaughtErrors(listener) {
      const defaultHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler(
        (error, isFatal) => void listener(error).finally(() => defaultHandler(error, isFatal)),
      );
      return () => ErrorUtils.setGlobalHandler(defaultHandler);
    },
    openSettings,
    tokenStore: secureTokenStore,
    files: phoneFiles,
    recorder: phoneRecorder,
    DatePicker: PhoneDatePicker,
  };
}
