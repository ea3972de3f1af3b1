import { Platform, type TextInput } from 'react-native';

/** iOS ignores `selectTextOnFocus` when `autoFocus` or a tap gives the focus, so 50 typed over 100 would give 10050. */
export function selectOnFocus(input: TextInput | null, text = ''): void {
  if (Platform.OS === 'ios') input?.setSelection(0, text.length);
}
