import { createContext, use, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { Card } from './Card';

/** True while the lock screen hides the books. A dialog has a window of its own, which would show above it. */
export const CoveredContext = createContext(false);

export function Dialog({ label, onClose, children }: { label: string; onClose(): void; children: ReactNode }) {
  const { colors } = useTheme();
  if (use(CoveredContext)) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <Card style={styles.sheet}>{children}</Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...layout.centered, flexGrow: 1, paddingHorizontal: space.md, paddingVertical: size.header },
  sheet: { width: '100%', maxWidth: size.dialog, padding: space.lg, gap: space.sm, borderRadius: radius.large },
});
