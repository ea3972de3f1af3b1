// Each takes a number from `dialNumberOf`, and rejects on a device that has no such app. Neither calls or sends by itself.
import { Linking, Platform } from 'react-native';

export const openDialler = (number: string): Promise<void> => Linking.openURL(`tel:${number}`);

export function openSmsApp(number: string, message: string): Promise<void> {
  // iOS reads the body only after an ampersand.
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return Linking.openURL(`sms:${number}${separator}body=${encodeURIComponent(message)}`);
}
