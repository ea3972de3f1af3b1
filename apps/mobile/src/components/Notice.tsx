import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { space, type Tint } from '../design/tokens';
import { View } from '../native/elements';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  body?: string;
  tint?: Tint;
  children?: ReactNode;
}

/** The centred picture and words of an empty list, a failure or a first step. */
export function Notice({ icon, title, body, tint = 'primary', children }: NoticeProps) {
  return (
    <View style={styles.notice}>
      <IconTile name={icon} tint={tint} isLarge />
      <Text role="heading" variant="section" isCentered fit>
        {title}
      </Text>
      {!!body && (
        <Text tone="muted" isCentered style={styles.body}>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...layout.centered, gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.md },
  body: { maxWidth: '100%' },
});
