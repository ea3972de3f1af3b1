import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import type { ViewProps } from '../native/elementProps';
import { View } from '../native/elements';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps) {
  const { grounds, edges } = useTheme();
  return <View style={[styles.card, grounds.surface, edges.border, style]} {...props} />;
}

export function Rule() {
  return <View style={[styles.rule, useTheme().grounds.border]} />;
}

export function Heading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="section" fit style={styles.heading}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={title} style={layout.stack}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: size.line, borderRadius: radius.medium, overflow: 'hidden' },
  rule: { height: size.line },
  heading: { marginTop: space.xs },
});
