import React, {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {FieldFrame, type FieldProps} from './Field';
import {Text} from './Text';

export type TextFieldHandle = {focus: () => void};

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'editable'> & {
    prefix?: string;
    suffix?: string;
    trailing?: ReactNode;
    inputStyle?: StyleProp<TextStyle>;
    ref?: Ref<TextFieldHandle>;
  };

export function TextField({
  label,
  labelNote,
  counter,
  error,
  helperText,
  isHighlighted,
  disabled,
  style,
  prefix,
  suffix,
  trailing,
  inputStyle,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({focus: focusInput}), []);
  const affixColor = inputProps.value ? 'text' : 'textSecondary';
  return (
    <FieldFrame
      label={label}
      labelNote={labelNote}
      counter={counter}
      error={error}
      helperText={helperText}
      isHighlighted={isHighlighted}
      disabled={disabled}
      style={style}
      trailing={trailing}
      isFocused={isFocused}
      onPress={focusInput}>
      <View style={styles.line}>
        {prefix ? (
          <Text aria-hidden color={affixColor} style={inputStyle}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? helperText}
          editable={!disabled}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyle]}
        />
        {suffix ? <Text color={affixColor}>{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  line: {flexDirection: 'row', alignItems: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 21,
    padding: 0,
    paddingTop: 0,
    fontSize: 15,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
