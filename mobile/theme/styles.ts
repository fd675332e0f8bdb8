import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];

/** Makes a `useStyles` hook whose styles are built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme) =>
    (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return stylesFor(useScheme());
  };
}

/** Makes each style once, on first use. The web turns these into classes. */
export function stylesOnDemand<
  Choices extends unknown[],
  const Style extends ViewStyle | TextStyle,
>(build: (...choices: Choices) => Style): (...choices: Choices) => Style {
  const built: Record<string, Style> = {};
  return (...choices) =>
    (built[choices.join()] ??= StyleSheet.create({
      style: build(...choices),
    }).style);
}
