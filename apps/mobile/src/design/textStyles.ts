import { StyleSheet, type TextStyle } from 'react-native';
import { LINE_HEIGHT, TYPE, type Colors } from './tokens';

type Script = keyof typeof LINE_HEIGHT;

/** By the text and not by the app's language, since a customer's name may be in either. */
export const scriptOf = (text: string): Script => (/[\u0900-\u0d7f]/.test(text) ? 'indian' : 'latin');

export const sized = (fontSize: number, script: Script = 'latin') => ({
  fontSize,
  lineHeight: Math.round(fontSize * LINE_HEIGHT[script]),
});

function styleEach<Name extends string, Token>(tokens: Record<Name, Token>, styleOf: (token: Token) => TextStyle) {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, TextStyle>;
}

const variantsFor = (textScale: number, script: Script) =>
  styleEach(TYPE, ({ fontSize, fontWeight }) => ({
    ...sized(fontSize * textScale, script),
    fontWeight,
    fontVariant: ['tabular-nums'],
  }));

/** Made once for each theme. A screen has hundreds of texts, and styles built in each cost a visible delay. */
export const textStylesFor = (colors: Colors, textScale: number) => ({
  tones: styleEach(colors, (color) => ({ color })),
  variants: { latin: variantsFor(textScale, 'latin'), indian: variantsFor(textScale, 'indian') },
});
