import { StyleSheet, View } from 'react-native';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { useToastMessage } from '../native/toast';
import { Text } from './Text';

export function Toast() {
  const { colors } = useTheme();
  const message = useToastMessage();
  if (!message) return null;
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text isCentered style={{ color: colors.background }}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: size.tabBar + size.header + space.md,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.large,
    pointerEvents: 'none',
  },
});
