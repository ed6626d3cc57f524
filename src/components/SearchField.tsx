import React from 'react';
import {TextInput, View} from 'react-native';
import {createThemedStyles, radii, sizes, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

type SearchFieldProps = {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
};

export function SearchField({label, ...inputProps}: SearchFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: 15,
    color: colors.text,
  },
}));
