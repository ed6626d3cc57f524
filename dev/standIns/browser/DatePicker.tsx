import {format, parseISO} from 'date-fns';
import React, {useState} from 'react';
import {Button, Dialog, Portal} from 'react-native-paper';

import type {DatePickerProps} from '../../../src/services/types';

function toInputValue(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

function DateDialog({
  date,
  minimumDate,
  maximumDate,
  isDark,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState<Date | null>(date);
  const inputStyle: React.CSSProperties = {
    colorScheme: isDark ? 'dark' : 'light',
    font: '17px Roboto, sans-serif',
    padding: 12,
  };
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Content>
          <input
            type="date"
            aria-label="Date"
            required
            defaultValue={toInputValue(date)}
            min={toInputValue(minimumDate)}
            max={toInputValue(maximumDate)}
            onChange={({target}) =>
              setSelectedDate(
                target.validity.valid ? parseISO(target.value) : null,
              )
            }
            style={inputStyle}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onCancel}>Cancel</Button>
          <Button
            disabled={!selectedDate}
            onPress={() => selectedDate && onConfirm(selectedDate)}>
            OK
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return props.isVisible ? <DateDialog {...props} /> : null;
}
