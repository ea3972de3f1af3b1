import { StyleSheet } from 'react-native';
import { useTheme } from '../design/theme';
import { radius, size } from '../design/tokens';
import { View } from '../native/elements';

/** A bar's length. Anything above 0 shows at least a sliver. */
export const lengthOf = (part: number, whole: number): `${number}%` =>
  part > 0 ? `${Math.max(2, (100 * part) / whole)}%` : '0%';

export function Bar({ part, whole, tone }: { part: number; whole: number; tone: 'primary' | 'accent' }) {
  const { grounds } = useTheme();
  return (
    <View style={[styles.bar, grounds.surfaceMuted]}>
      <View style={[styles.bar, grounds[tone], { width: lengthOf(part, whole) }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: size.bar, borderRadius: radius.pill } });
