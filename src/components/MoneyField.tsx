import React from 'react';
import {StyleSheet} from 'react-native';
import {formatMoneyInput, parseMoney} from '../utils/money';
import {TextField, type TextFieldProps} from './TextField';

type MoneyFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  /** The typed text; read it with `parseMoney`, fill it with `formatMoneyInput`. */
  value: string;
  onChangeText: (text: string) => void;
};

/** A dollar amount field that normalises valid text when it loses focus. */
export function MoneyField({
  value,
  onChangeText,
  onBlur,
  inputStyle,
  ...fieldProps
}: MoneyFieldProps) {
  const normalizeText = () => {
    const cents = parseMoney(value);
    if (cents !== null && formatMoneyInput(cents) !== value) {
      onChangeText(formatMoneyInput(cents));
    }
  };
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      selectTextOnFocus
      prefix={value.includes('$') ? undefined : '$'}
      {...fieldProps}
      value={value}
      onChangeText={onChangeText}
      onBlur={event => {
        normalizeText();
        onBlur?.(event);
      }}
      inputStyle={[value !== '' && styles.amount, inputStyle]}
    />
  );
}

const styles = StyleSheet.create({amount: {fontWeight: '700'}});
