import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Colors } from '@/constants/colors';
import { useSettings } from './settings-context';

/** A surface that is always dark, such as the camera, can provide `DARK` to its own part of the tree. */
export const ThemeContext = createContext<Colors>(LIGHT);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useSettings().settings;
  const system = useColorScheme();
  const colors = (appearance === 'system' ? system : appearance) === 'dark' ? DARK : LIGHT;
  useEffect(() => void setBackgroundColorAsync(colors.ground), [colors]);
  return (
    <ThemeContext value={colors}>
      <StatusBar style={colors === DARK ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useColors(): Colors {
  return use(ThemeContext);
}

/** Makes a hook that gives a style sheet in the current theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles(): T {
    'use no memo';
    return useColors() === DARK ? dark : light;
  };
}
