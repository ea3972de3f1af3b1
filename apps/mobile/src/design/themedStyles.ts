import { StyleSheet, type TextStyle } from 'react-native';
import { LINE_HEIGHT, size, TYPE, type Colors } from './tokens';

type Script = keyof typeof LINE_HEIGHT;

/** By the text and not by the app's language, since a customer's name may be in either. */
export const scriptOf = (text: string): Script => (/[\u0900-\u0d7f]/.test(text) ? 'indian' : 'latin');

export const sized = (fontSize: number, script: Script = 'latin') => ({
  fontSize,
  lineHeight: Math.round(fontSize * LINE_HEIGHT[script]),
});

function styleEach<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}

const variantsFor = (textScale: number, script: Script) =>
  styleEach(TYPE, ({ fontSize, fontWeight }) => ({
    ...sized(fontSize * textScale, script),
    fontWeight,
    fontVariant: ['tabular-nums'],
  }));

/** Made once for each theme. A screen has hundreds of parts, and styles built in each cost a visible delay. */
export const stylesFor = (colors: Colors, textScale: number) => ({
  tones: styleEach(colors, (color) => ({ color })),
  grounds: styleEach(colors, (backgroundColor) => ({ backgroundColor })),
  edges: styleEach(colors, (borderColor) => ({ borderColor })),
  /** The start of a spread, which keeps room for a label or a column in the user's text size. */
  starts: styleEach({ label: size.label, column: size.column }, (width) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: width * textScale,
  })),
  variants: { latin: variantsFor(textScale, 'latin'), indian: variantsFor(textScale, 'indian') },
});
