import { StyleSheet } from 'react-native';
import { useTheme } from '../design/theme';
import { space } from '../design/tokens';
import { View } from '../native/elements';
import { useToastMessage } from '../native/toast';
import { Text } from './Text';

/** Goes under whatever scrolls, and takes its room from that. So it covers nothing, and no button moves under a thumb. */
export function Toast() {
  const { grounds, tones } = useTheme();
  const message = useToastMessage();
  if (!message) return null;
  return (
    <View role="status" style={[styles.toast, grounds.text]}>
      <Text isCentered style={tones.background}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ toast: { paddingVertical: space.xs, paddingHorizontal: space.md } });
