import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DatePickerProps } from '../ports/date-picker';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Touchable } from '../ui/touchable';

export function NativeDatePicker({
  mode,
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  // The picker runs in UTC, so that the phone's own zone and its clock changes shift nothing.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_: unknown, picked: Date): void {
      const text = picked.toISOString();
      onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    else setOpen(true);
  }

  return (
    <>
      <Touchable accessibilityHint={label} onPress={open}>
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            locale="fr-FR"
            display={mode === 'date' ? 'inline' : 'spinner'}
          />
          <Button label="Valider" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
