import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { OverlayHost } from '../components/ui';
import { useRuntime, useScope } from '../context/runtime';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useAppTheme } from '../theme/appTheme';
import type { AppTheme } from '../theme/tokens';
import { getInitialState } from './initialState';
import { linking } from './linking';
import { RootStack } from './RootStack';
import type { StackParams } from './routes';

function toNavigationTheme({ scheme, colors }: AppTheme): Theme {
  const { primary, background, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, background, text, border, card: colors.surface, notification: colors.alert },
  };
}

function ScopedNavigation({
  lastNavigation,
}: {
  lastNavigation: StoreApi<{ state?: InitialState }>;
}) {
  const theme = useAppTheme();
  const { usage } = useRuntime();
  const { cause } = useScope();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const lastRouteKey = useRef<string>(undefined);
  const [initialState] = useState(() => getInitialState(cause, lastNavigation.getState().state));
  useBackgroundSync();

  function handleStateChange() {
    lastNavigation.setState({ state: navigationRef.getRootState() });
    const route = navigationRef.getCurrentRoute();
    if (route && route.key !== lastRouteKey.current) usage.recordScreenView(route.name);
    lastRouteKey.current = route?.key;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(theme)}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <OverlayHost>
        <RootStack />
      </OverlayHost>
    </NavigationContainer>
  );
}

/** Every screen is mounted anew when the account changes, so none keeps another account's state. */
export function NavigationRoot() {
  const [lastNavigation] = useState(() => createStore<{ state?: InitialState }>(() => ({})));
  return <ScopedNavigation key={useScope().id} lastNavigation={lastNavigation} />;
}
