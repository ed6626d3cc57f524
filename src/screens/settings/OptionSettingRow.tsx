import React, {useState} from 'react';

import {
  IconRow,
  OptionSheet,
  type IconName,
  type SheetOption,
} from '../../components';

type OptionSettingRowProps<Value> = {
  title: string;
  icon: IconName;
  subtitle?: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A setting that is chosen from a list in a sheet. */
export function OptionSettingRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: OptionSettingRowProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <IconRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={rowProps.title}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}
