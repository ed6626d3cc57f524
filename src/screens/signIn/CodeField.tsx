import React from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Text} from '../../components';
import {createThemedStyles, radii, spacing} from '../../theme';

export const CODE_LENGTH = 6;

type CodeFieldProps = {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
};

/** One transparent input over six boxes, so that paste and autofill work. */
export function CodeField({code, hasError, onChange}: CodeFieldProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  activeBox: {borderWidth: 2, borderColor: colors.primary},
  invalidBox: {borderColor: colors.error},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: colors.transparent},
}));
