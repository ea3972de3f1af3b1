// React Native's real TextInput, down to the commands that it gives the native view.
import { afterEach, expect, jest, test } from '@jest/globals';
import { QUANTITIES } from '@mill/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { QuantityField, TextField } from '../src/components/form/fields';
import '../src/i18n';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const isAndroid = Platform.OS === 'android';

afterEach(() => jest.restoreAllMocks());

function Filled({ children }) {
  return <FormProvider {...useForm({ defaultValues: { filled: '100' } })}>{children}</FormProvider>;
}

/** What the field holds once the native view has taken the focus, and `typed` has been typed. */
function typedOver(field, typed) {
  const commands = isAndroid ? androidCommands : iosCommands;
  const select = jest.spyOn(commands, 'setTextAndSelection').mockImplementation(() => undefined);
  render(<Filled>{field}</Filled>);
  const view = screen.getByLabelText('Filled');
  const { text, selectTextOnFocus } = view.props;
  fireEvent(view, 'focus', { nativeEvent: { target: 1, text, eventCount: 0 } });
  // ReactEditText.kt selects by itself. RCTTextInputComponentView.mm leaves the caret at the end.
  const nativeSelection = [isAndroid && selectTextOnFocus ? 0 : text.length, text.length];
  const [start, end] = select.mock.calls.at(-1)?.slice(3) ?? nativeSelection;
  return text.slice(0, start) + typed + text.slice(end);
}

test.each([true, false])('typing 50 over a filled-in 100 gives 50 (autoFocus: %s)', (autoFocus) => {
  const field = <QuantityField name="filled" label="Filled" quantity={QUANTITIES.amount} autoFocus={autoFocus} />;
  expect(typedOver(field, '50')).toBe('50');
});

test('typing in a field of words adds to them', () => {
  expect(typedOver(<TextField name="filled" label="Filled" autoFocus />, ' Feet Road')).toBe('100 Feet Road');
});
