import AsyncStorage from '@react-native-async-storage/async-storage';
import { StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { THEMES, type AppTheme } from './tokens';

export type SchemePreference = AppTheme['scheme'] | 'system';

export const useSchemePreference = create(
  persist<{ preference: SchemePreference }>(() => ({ preference: 'system' }), {
    name: 'solapa:theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAppTheme(): AppTheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { preference } = useSchemePreference();
  return THEMES[preference === 'system' ? systemScheme : preference];
}

/** Builds a style sheet for each scheme once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: AppTheme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(THEMES.light)),
    dark: StyleSheet.create(build(THEMES.dark)),
  };
  return function useThemedStyles() {
    return sheets[useAppTheme().scheme];
  };
}
