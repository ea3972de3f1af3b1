import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, space, TINTS, type Tint } from '../design/tokens';
import { View } from '../native/elements';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface BannerProps {
  text: string;
  tint?: Tint;
  icon?: IconName;
  onPress?(): unknown;
}

export function Banner({ text, tint = 'accent', icon = 'alert-circle-outline', onPress }: BannerProps) {
  const style = [styles.banner, useTheme().grounds[TINTS[tint]]];
  const content = (
    <>
      <Icon name={icon} tone={tint} />
      <Text tone={tint} style={layout.fill}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" tone={tint} scale="small" />
    </Tappable>
  ) : (
    <View role={tint === 'muted' ? 'note' : 'alert'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.row, paddingVertical: space.xs, paddingHorizontal: space.sm, borderRadius: radius.small },
});
