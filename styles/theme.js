import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from './tokens.js';

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => PALETTES[useScheme()];

/** Builds a style sheet for each palette once, and returns the hook that picks the current one. */
export function themedStyles(build) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
