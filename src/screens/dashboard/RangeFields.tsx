import {parseISO} from 'date-fns/parseISO';
import React, {useState} from 'react';

import {Chip, ChipGroup, FieldRow, Panel, PickerField} from '../../components';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {useTheme} from '../../theme';
import {formatFullDate, formatIsoDate} from '../../utils/dates';
import {listRangePresets, setRangeBound, type DateRange} from './exportRanges';

type RangeFieldsProps = {
  range: DateRange;
  onChange: (range: DateRange) => void;
};

export function RangeFields({range, onChange}: RangeFieldsProps) {
  const {DatePicker} = useDeviceServices();
  const {isDark} = useTheme();
  const [bound, setBound] = useState<keyof DateRange>('startDate');
  const [isPicking, setIsPicking] = useState(false);

  function openPicker(pickedBound: keyof DateRange) {
    setBound(pickedBound);
    setIsPicking(true);
  }

  return (
    <Panel>
      <ChipGroup>
        {listRangePresets().map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            variant="tinted"
            role="radio"
            isSelected={
              preset.range.startDate === range.startDate &&
              preset.range.endDate === range.endDate
            }
            onPress={() => onChange(preset.range)}
          />
        ))}
      </ChipGroup>
      <FieldRow hasWideFields>
        <PickerField
          label="From"
          value={formatFullDate(range.startDate)}
          onPress={() => openPicker('startDate')}
        />
        <PickerField
          label="To"
          value={formatFullDate(range.endDate)}
          onPress={() => openPicker('endDate')}
        />
      </FieldRow>
      <DatePicker
        isVisible={isPicking}
        isDark={isDark}
        date={parseISO(range[bound])}
        onCancel={() => setIsPicking(false)}
        onConfirm={date => {
          setIsPicking(false);
          onChange(setRangeBound(range, bound, formatIsoDate(date)));
        }}
      />
    </Panel>
  );
}
