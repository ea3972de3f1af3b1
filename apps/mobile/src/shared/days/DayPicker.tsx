import { t } from 'i18next';
import { Modal } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Tappable } from '../../components/Tappable';
import { size } from '../../design/tokens';
import { SystemDayPicker, type DayPickerProps } from '../../native/SystemDayPicker';
import { usePin } from '../../session/pin';

/** The platform's calendar, with the app's own button and dialog. */
export function DayPicker(props: DayPickerProps) {
  const { label, style, children } = props;
  const isLocked = usePin((pin) => pin.isLocked);
  return (
    <SystemDayPicker
      {...props}
      style={[{ minHeight: size.target }, style]}
      button={(open) => (
        <Tappable label={label} onPress={open} style={style}>
          {children}
        </Tappable>
      )}
      dialog={(calendar, { onDone, onClose }) =>
        // A modal has a window of its own, which would show above the lock screen.
        !isLocked && (
          <Modal transparent>
            <Dialog label={label} onClose={onClose}>
              {calendar}
              <Button icon="check" label={t('common.done')} onPress={onDone} />
            </Dialog>
          </Modal>
        )
      }
    />
  );
}
