import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashBoundary, CrashMessage } from './components/CrashBoundary';
import { ToastHost } from './components/ui';
import { RuntimeContext, ScopeContext } from './context/runtime';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { AppServices } from './services/appServices';
import { createRuntime, startRuntime } from './services/runtime';
import { FONT_ASSETS } from './theme/fonts';

export function SolapaApp({ services }: { services: AppServices }) {
  const [runtime] = useState(() => createRuntime(services));
  const { scope, hasRestoreFailed } = useStore(runtime.sessions.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = (areFontsLoaded || fontError !== null) && (scope !== null || hasRestoreFailed);

  useEffect(() => startRuntime(runtime), [runtime]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <CrashBoundary onCrash={error => void runtime.usage.reportCrash(error)}>
              {scope ? (
                <ScopeContext value={scope}>
                  <QueryClientProvider client={scope.queryClient}>
                    <NavigationRoot />
                  </QueryClientProvider>
                </ScopeContext>
              ) : (
                <CrashMessage onRetry={() => void runtime.sessions.restore()} />
              )}
            </CrashBoundary>
            <ToastHost />
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
