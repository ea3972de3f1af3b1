import { StyleSheet, View } from 'react-native';
import { useTheme } from '../design/theme';
import { space } from '../design/tokens';
import { useToastMessage } from '../native/toast';
import { Text } from './Text';

/** Goes under whatever scrolls, and takes its room from that. So it covers nothing, and no button moves under a thumb. */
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

const styles = StyleSheet.create({ toast: { paddingVertical: space.xs, paddingHorizontal: space.md } });
