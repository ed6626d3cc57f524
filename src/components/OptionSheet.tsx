import React from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import {BottomSheet} from './BottomSheet';
import {Icon} from './Icon';
import {Divider} from './Panel';
import type {Option} from './SegmentedControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type SheetOption<T> = Option<T> & {
  /** An explanation, or the reason that the option is disabled. */
  description?: string;
  disabled?: boolean;
};

type OptionSheetProps<T> = {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<T>[];
  value: T | null | undefined;
  /** Called after `onDismiss` when an option is chosen. */
  onChange: (value: T) => void;
  onDismiss: () => void;
};

/** A single choice from a short list. */
export function OptionSheet<T extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<T>) {
  return (
    <BottomSheet {...sheetProps}>
      <OptionList
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={chosenValue => {
          sheetProps.onDismiss();
          onChange(chosenValue);
        }}
      />
    </BottomSheet>
  );
}

type OptionListProps<T> = {
  label: string;
  options: readonly SheetOption<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
};

/** The rows of an OptionSheet, for a sheet that has other content too. */
export function OptionList<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<T>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <React.Fragment key={option.value}>
          {index > 0 && <Divider />}
          <Touchable
            role="radio"
            aria-checked={option.value === value}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.option}>
            <View style={styles.labels}>
              <Text
                variant="bodyStrong"
                color={option.disabled ? 'textSecondary' : 'text'}>
                {option.label}
              </Text>
              {option.description ? (
                <Text variant="caption" color="textSecondary">
                  {option.description}
                </Text>
              ) : null}
            </View>
            {option.value === value && <Icon name="check" color="primary" />}
          </Touchable>
        </React.Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  labels: {flex: 1},
});
