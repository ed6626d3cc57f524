import React, {useState} from 'react';
import {Keyboard} from 'react-native';
import {PickerField, type FieldProps} from './Field';
import {OptionSheet, type SheetOption} from './OptionSheet';

type SelectFieldProps<T> = FieldProps & {
  options: readonly SheetOption<T>[];
  value: T | null;
  onChange: (value: T) => void;
};

/** A PickerField with its own OptionSheet. */
export function SelectField<T extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<T>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
