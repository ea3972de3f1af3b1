import { parsePeriod } from '@mill/core';
import { View } from './elements';
import type { SystemDayPickerProps } from './SystemDayPicker';

const EARLIEST = '1970-01-02';

/** The browser's own date input lies unseen over what the user taps. */
export function SystemDayPicker({ label, day, latest, onPick, style, children }: SystemDayPickerProps) {
  return (
    <View style={[style, { position: 'relative' }]}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={day ?? ''}
        min={EARLIEST}
        max={latest}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target: { value } }) =>
          parsePeriod(value) && value >= EARLIEST && onPick(value > latest ? latest : value)
        }
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
