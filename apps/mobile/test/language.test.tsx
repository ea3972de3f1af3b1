import { expect, test } from '@jest/globals';
import AndroidDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { screen } from '@testing-library/react-native';
import SecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { Platform } from 'react-native';
import { press } from './ownersPhone';

test('the phone’s own language is followed in place, and reaches the calendar', async () => {
  await press('Settings');
  await press('English', 'radio');
  expect(SecureStore.items.get('language').value).toBe('en');
  globalThis.phoneLocales = [{ languageCode: 'mr' }, { languageCode: 'hi' }];
  await press('Same as the phone', 'radio');
  await screen.findByRole('radio', { name: 'फ़ोन की भाषा', checked: true });

  await press('पीछे');
  await press(/रिपोर्ट/, 'tab');
  AndroidDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
  await press(/^तारीख चुनें/);
  if (Platform.OS === 'android') {
    const [{ dialogButtons }] = AndroidDatePicker.open.mock.lastCall;
    expect([dialogButtons.positive.label, dialogButtons.negative.label]).toEqual(['ठीक है', 'वापस जाएँ']);
  } else expect(screen.UNSAFE_getByType('RNDateTimePicker').props.locale).toBe('hi');
});
