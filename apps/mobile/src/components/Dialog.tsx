import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { useBackButton } from '../native/backButton';
import { View } from '../native/elements';
import { Card } from './Card';

/** Covers its parent. Not a Modal: iOS cannot open one, or a share sheet, while another is closing. */
export function Dialog({ label, onClose, children }: { label: string; onClose(): void; children: ReactNode }) {
  const { grounds } = useTheme();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View role="dialog" aria-modal aria-label={label} style={[StyleSheet.absoluteFill, grounds.scrim]}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.sheet}>{children}</Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...layout.centered, flexGrow: 1, paddingHorizontal: space.md, paddingVertical: size.header },
  sheet: { width: '100%', maxWidth: size.dialog, padding: space.lg, gap: space.sm, borderRadius: radius.large },
});
