import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../design/theme';
import { LINE_HEIGHT, space, TYPE, type Tone } from '../design/tokens';

/** Of a bold digit, in the widest font that phones ship with. */
const CHARACTER_WIDTH_EM = 0.62;
/** The page's gutters, a card's padding and an arrow. */
const USUAL_INSET = 4 * space.md + space.xl;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  isCentered?: boolean;
  isStruck?: boolean;
  /** Shrinks the text until its longest word fits the page, or a given width. A figure must never be cut or split. */
  fit?: boolean | number;
}

export function Text({ variant = 'body', tone = 'text', isCentered, isStruck, fit, style, ...props }: TextProps) {
  const { colors, textScale, pageWidth } = useTheme();
  let fontSize = TYPE[variant].fontSize * textScale;
  if (fit) {
    const longest = Math.max(
      ...String(props.children)
        .split(' ')
        .map((word) => word.length),
    );
    const fitting = (fit === true ? pageWidth - USUAL_INSET : fit) / (longest * CHARACTER_WIDTH_EM);
    fontSize = Math.min(fontSize, Math.max(fitting, TYPE.caption.fontSize));
  }
  return (
    <NativeText
      // Scaled above instead, so that `fit` knows the size that is drawn.
      allowFontScaling={false}
      style={[
        {
          color: colors[tone],
          fontSize,
          lineHeight: Math.round(fontSize * LINE_HEIGHT),
          fontWeight: TYPE[variant].fontWeight,
          fontVariant: ['tabular-nums'],
          textAlign: isCentered ? 'center' : undefined,
          textDecorationLine: isStruck ? 'line-through' : undefined,
        },
        style,
      ]}
      {...props}
    />
  );
}
