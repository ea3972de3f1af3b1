import { StyleSheet } from 'react-native';
import { scriptOf, sized } from '../design/themedStyles';
import { useTheme } from '../design/theme';
import { space, TYPE, type Tone } from '../design/tokens';
import type { WordsProps } from '../native/elementProps';
import { Words } from '../native/elements';

/** Of a bold digit, in the widest font that phones ship with. */
const CHARACTER_WIDTH_EM = 0.62;
/** The page's gutters, a card's padding and an arrow. */
const USUAL_INSET = 4 * space.md + space.xl;

export interface TextProps extends WordsProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  isCentered?: boolean;
  isStruck?: boolean;
  /** Shrinks the text until its longest word fits the page, or a given width. A figure must never be cut or split. */
  fit?: boolean | number;
}

function fittingSize(text: string, width: number): number {
  const longest = Math.max(...text.split(' ').map((word) => word.length));
  return Math.max(width / (longest * CHARACTER_WIDTH_EM), TYPE.caption.fontSize);
}

export function Text({ variant = 'body', tone = 'text', isCentered, isStruck, fit, style, ...props }: TextProps) {
  const { tones, variants, textScale, pageWidth } = useTheme();
  const text = String(props.children);
  const script = scriptOf(text);
  const largest = fit ? fittingSize(text, fit === true ? pageWidth - USUAL_INSET : fit) : Infinity;
  const shrunk = largest < TYPE[variant].fontSize * textScale && sized(largest, script);
  return (
    <Words
      style={[
        variants[script][variant],
        tones[tone],
        shrunk,
        isCentered && styles.centered,
        isStruck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, struck: { textDecorationLine: 'line-through' } });
