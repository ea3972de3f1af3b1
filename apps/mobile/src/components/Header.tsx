import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { size, space } from '../design/tokens';
import { View } from '../native/elements';
import { IconButton } from './Button';
import { Text } from './Text';

/** A title may be a customer's name, which in large text could fill the screen. */
const MAX_TITLE_LINES = 3;

interface HeaderProps {
  title: string;
  onBack?(): void;
  /** Buttons at the end of the bar. They get half of its width. */
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps) {
  const { grounds, pageWidth } = useTheme();
  const titleWidth = children ? pageWidth / 2 - space.xxl : pageWidth - size.header;
  return (
    <View style={[grounds.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.bar, !onBack && styles.withoutBack]}>
        {onBack && <IconButton icon="arrow-left" tone="onHeader" label={t('common.back')} onPress={onBack} />}
        <Text
          role="heading"
          variant="section"
          tone="onHeader"
          fit={titleWidth}
          numberOfLines={MAX_TITLE_LINES}
          style={layout.fill}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    gap: space.xxs,
    minHeight: size.header,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    padding: space.xxs,
  },
  withoutBack: { paddingLeft: space.md },
});
