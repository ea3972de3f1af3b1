import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { space } from '../design/tokens';
import { View } from '../native/elements';
import { Card, Rule } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PanelProps {
  title: string;
  /** A second line under the title. */
  subtitle?: string | false;
  /** What a tap on the title unfolds at the end of the card, and the word that offers it. */
  fold?: { label: string; content: ReactNode } | false;
  children?: ReactNode;
}

/** A card with its title inside. */
export function Panel({ title, subtitle, fold, children }: PanelProps) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { starts } = useTheme();
  const heading = (
    <View style={!!fold && starts.column}>
      <Text role="heading" variant="headline" fit>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
  return (
    <Card role="region" aria-label={title}>
      {fold ? (
        <Tappable aria-expanded={isUnfolded} onPress={() => setIsUnfolded(!isUnfolded)} style={styles.foldingTop}>
          {heading}
          <View style={styles.offer}>
            <Text variant="caption" tone="primary" style={layout.shrink}>
              {fold.label}
            </Text>
            <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} tone="primary" scale="small" />
          </View>
        </Tappable>
      ) : (
        <View style={styles.top}>{heading}</View>
      )}
      {children}
      {fold && isUnfolded && (
        <>
          <Rule />
          {fold.content}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xxs },
  foldingTop: {
    ...layout.spread,
    alignContent: 'center',
    columnGap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingTop: space.xs,
    paddingBottom: space.xxs,
  },
  offer: { ...layout.row, gap: space.xxs, marginLeft: 'auto', maxWidth: '100%' },
});
