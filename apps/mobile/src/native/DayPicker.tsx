import { dayOf, startOfDay, type Day } from '@mill/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Tappable } from '../components/Tappable';
import { usePin } from '../session/pin';

export interface DayPickerProps {
  label: string;
  day?: Day;
  latest: Day;
  onPick(day: Day): void;
  style?: StyleProp<ViewStyle>;
  /** What the user taps to open the calendar. */
  children: ReactNode;
}

const dateOf = (day: Day) => new Date(startOfDay(day));

export function DayPicker({ label, latest, day = latest, onPick, style, children }: DayPickerProps) {
  const { t } = useTranslation();
  // iOS has no dialog of its own, and reports each turn of the month, so the choice waits for Done.
  const [draft, setDraft] = useState<Date>();
  const isLocked = usePin((pin) => pin.isLocked);
  const limits = { mode: 'date', maximumDate: dateOf(latest) } as const;
  const pick = (date: Date) => onPick(dayOf(date.getTime()));

  function open() {
    if (Platform.OS !== 'android') setDraft(dateOf(day));
    else DateTimePickerAndroid.open({ ...limits, value: dateOf(day), onValueChange: (_, date) => pick(date) });
  }

  function finish(date: Date) {
    setDraft(undefined);
    pick(date);
  }

  return (
    <>
      <Tappable label={label} onPress={open} style={style}>
        {children}
      </Tappable>
      {/* A modal has a window of its own, which would show above the lock screen. */}
      {draft && !isLocked && (
        <Modal transparent>
          <Dialog label={label} onClose={() => setDraft(undefined)}>
            <DateTimePicker {...limits} display="inline" value={draft} onValueChange={(_, date) => setDraft(date)} />
            <Button icon="check" label={t('common.done')} onPress={() => finish(draft)} />
          </Dialog>
        </Modal>
      )}
    </>
  );
}
