import React, {type ReactNode} from 'react';
import {Pressable, View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, radii, spacing, useLayoutSize} from '../theme';
import {ErrorText} from './ErrorText';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type FieldProps = {
  label: string;
  /** Follows the label, as in "Price · suggested". */
  labelNote?: string;
  /** Opposite the label, as in "50/80". */
  counter?: string;
  error?: string;
  helperText?: string;
  /** Draws the field, and its helper text, in the warning colours. */
  isHighlighted?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = FieldProps & {
  onPress: () => void;
  isFocused?: boolean;
  /** When set, the whole frame is one button with this label. */
  buttonLabel?: string;
  trailing?: ReactNode;
  children: ReactNode;
};

/** The outlined box, label and message that every field shares. */
export function FieldFrame({
  label,
  labelNote,
  counter,
  error,
  helperText,
  isHighlighted,
  disabled,
  style,
  onPress,
  isFocused,
  buttonLabel,
  trailing,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const noteColor = isHighlighted ? 'warning' : 'textSecondary';
  const messageColor = error ? 'error' : noteColor;
  const frameProps = {
    onPress,
    disabled,
    style: [
      styles.frame,
      isHighlighted && styles.highlighted,
      isFocused && styles.focused,
      Boolean(error) && styles.invalid,
      disabled && styles.disabled,
    ],
    children: (
      <>
        <View style={styles.content}>
          <View aria-hidden style={styles.labels}>
            <Text variant="footnote" color={messageColor} style={styles.label}>
              {labelNote ? `${label} · ${labelNote}` : label}
            </Text>
            {counter ? (
              <Text variant="footnote" color={messageColor}>
                {counter}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
        {trailing}
      </>
    ),
  };
  return (
    <View style={[styles.field, style]}>
      {buttonLabel ? (
        <Touchable {...frameProps} aria-label={buttonLabel} />
      ) : (
        <Pressable {...frameProps} accessible={false} tabIndex={-1} />
      )}
      {error ? <ErrorText message={error} style={styles.message} /> : null}
      {!error && helperText ? (
        <Text variant="caption" color={noteColor} style={styles.message}>
          {helperText}
        </Text>
      ) : null}
    </View>
  );
}

type PickerFieldProps = FieldProps & {
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
};

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  value,
  placeholder = 'Choose',
  ...frameProps
}: PickerFieldProps) {
  return (
    <FieldFrame
      {...frameProps}
      buttonLabel={`${frameProps.label}, ${value || placeholder}`}
      trailing={<Icon name="chevron-down" size={18} color="outline" />}>
      <Text color={value ? 'text' : 'textSecondary'}>
        {value || placeholder}
      </Text>
    </FieldFrame>
  );
}

type FieldRowProps = {
  /** Also stacks the fields on a narrow phone, for long labels or values. */
  hasWideFields?: boolean;
  children: ReactNode;
};

/** Places fields in equal columns, or stacks them under large text. */
export function FieldRow({hasWideFields, children}: FieldRowProps) {
  const styles = useStyles();
  const {isCompact, isLargeText} = useLayoutSize();
  const isStacked = hasWideFields ? isCompact : isLargeText;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {React.Children.map(children, field =>
        field ? <View style={!isStacked && styles.cell}>{field}</View> : null,
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: spacing.xs},
  frame: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: colors.warningFill,
    backgroundColor: colors.warningContainer,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  disabled: {backgroundColor: colors.background},
  content: {flex: 1, gap: 2},
  labels: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
  message: {marginHorizontal: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.sm},
  stack: {gap: spacing.md},
  cell: {flex: 1},
}));
