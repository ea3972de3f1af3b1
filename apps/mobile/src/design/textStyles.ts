import { StyleSheet, type TextStyle } from 'react-native';
import { LINE_HEIGHT, TYPE, type Colors } from './tokens';

export const sized = (fontSize: number) => ({ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) });

function styleEach<Name extends string, Token>(tokens: Record<Name, Token>, styleOf: (token: Token) => TextStyle) {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, TextStyle>;
}

/** Made once for each theme. A screen has hundreds of texts, and styles built in each cost a visible delay. */
export const textStylesFor = (colors: Colors, textScale: number) => ({
  tones: styleEach(colors, (color) => ({ color })),
  variants: styleEach(TYPE, ({ fontSize, fontWeight }) => ({
    ...sized(fontSize * textScale),
    fontWeight,
    fontVariant: ['tabular-nums'],
  })),
});
