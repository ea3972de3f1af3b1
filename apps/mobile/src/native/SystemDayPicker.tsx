import { dayOf, startOfDay, type Day } from '@mill/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import i18next, { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

export interface DayPickerProps {
  label: string;
  day?: Day;
  latest: Day;
  onPick(day: Day): void;
  style?: StyleProp<ViewStyle>;
  /** What the user taps to open the calendar. */
  children: ReactNode;
}

export interface SystemDayPickerProps extends DayPickerProps {
  /** On a phone, draws `children` as a button. */
  button(open: () => void): ReactNode;
  /** iOS has a calendar, but no dialog to put it in. */
  dialog(calendar: ReactNode, answers: { onDone(): void; onClose(): void }): ReactNode;
}

const dateOf = (day: Day) => new Date(startOfDay(day));

export function SystemDayPicker({ latest, day = latest, onPick, button, dialog }: SystemDayPickerProps) {
  // iOS reports each turn of the month, so the choice waits for Done.
  const [draft, setDraft] = useState<Date>();
  const limits = { mode: 'date', maximumDate: dateOf(latest) } as const;
  const pick = (date: Date) => onPick(dayOf(date.getTime()));

  function open() {
    if (Platform.OS !== 'android') return setDraft(dateOf(day));
    // Android's calendar takes no locale, and names its months in the phone's language. Only its buttons can be ours.
    const buttons = { positiveButton: { label: t('common.done') }, negativeButton: { label: t('common.goBack') } };
    DateTimePickerAndroid.open({ ...limits, ...buttons, value: dateOf(day), onValueChange: (_, date) => pick(date) });
  }

  function finish(date: Date) {
    setDraft(undefined);
    pick(date);
  }

  return (
    <>
      {button(open)}
      {draft &&
        dialog(
          <DateTimePicker
            {...limits}
            display="inline"
            locale={i18next.language}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />,
          {
            onDone: () => finish(draft),
            onClose: () => setDraft(undefined),
          },
        )}
    </>
  );
}
