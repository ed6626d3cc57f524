import React from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DatePickerProps} from '../types';

export function DatePicker({isDark, ...pickerProps}: DatePickerProps) {
  return (
    <DateTimePickerModal
      {...pickerProps}
      mode="date"
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
