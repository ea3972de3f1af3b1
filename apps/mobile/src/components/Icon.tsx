import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { StyleSheet, View } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, TINTS, type Tint, type Tone } from '../design/tokens';

/** Write each name out in full, in quotes: a build keeps only the icons that it finds so. */
export type IconName = keyof typeof GLYPHS;

export function Icon({ name, tone = 'muted', dp = size.icon }: { name: IconName; tone?: Tone; dp?: number }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={dp} color={useTheme().colors[tone]} />;
}

export function IconTile({ name, tint, isLarge }: { name: IconName; tint: Tint; isLarge?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={[layout.centered, isLarge ? styles.emblem : styles.tile, { backgroundColor: colors[TINTS[tint]] }]}>
      <Icon name={name} tone={tint} dp={isLarge ? size.largeIcon : size.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: size.tile, height: size.tile, borderRadius: radius.small },
  emblem: { width: size.emblem, height: size.emblem, borderRadius: radius.large },
});
