import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]} {...props} />
  );
}

export function Rule() {
  return <View style={{ height: size.line, backgroundColor: useTheme().colors.border }} />;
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
  heading: { marginTop: space.xs },
});
