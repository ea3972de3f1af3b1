import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space, TINTS, type Tint, type Tone } from '../design/tokens';
import { View, Words } from '../native/elements';

/** Write each name out in full, in quotes: a build keeps only the icons that it finds so. */
export type IconName = keyof typeof GLYPHS;

/** Call it before any icon is drawn. If the font fails to load, the app opens without it. */
export const useAreIconsReady = () => useFonts(MaterialCommunityIcons.font).some(Boolean);

interface IconProps {
  name: IconName;
  tone?: Tone;
  scale?: keyof typeof scales;
}

/** One letter of the icon font. The library's own component is two more, and each asks again if the font is loaded. */
export function Icon({ name, tone = 'muted', scale = 'usual' }: IconProps) {
  return (
    <Words aria-hidden style={[styles.glyph, scales[scale], useTheme().tones[tone]]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Words>
  );
}

export function IconTile({ name, tint, isLarge }: { name: IconName; tint: Tint; isLarge?: boolean }) {
  const { grounds } = useTheme();
  return (
    <View style={[layout.centered, isLarge ? styles.emblem : styles.tile, grounds[TINTS[tint]]]}>
      <Icon name={name} tone={tint} scale={isLarge ? 'large' : 'usual'} />
    </View>
  );
}

const scales = StyleSheet.create({
  small: { fontSize: size.smallIcon },
  usual: { fontSize: size.icon },
  alone: { fontSize: space.xl },
  large: { fontSize: size.largeIcon },
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
  tile: { width: size.tile, height: size.tile, borderRadius: radius.small },
  emblem: { width: size.emblem, height: size.emblem, borderRadius: radius.large },
});
