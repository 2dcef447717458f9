import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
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

/** The screen's width as its text feels it: half as much at 200% text size. */
export function useTextRoom() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

const TWO_COLUMNS_FROM = 300;

/** The flexBasis that puts two items in a row, or one where text has too little room. */
export const useColumnBasis = () => (useTextRoom() < TWO_COLUMNS_FROM ? '100%' : '40%');
