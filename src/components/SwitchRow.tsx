import React from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, sizes, spacing} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type SwitchRowProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  /** An explanation, or the reason that the switch is disabled. */
  description?: string;
  disabled?: boolean;
};

/** A switch whose touch target is its whole row. */
export function SwitchRow({
  label,
  value,
  onChange,
  icon,
  description,
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      <View style={styles.labels}>
        <Text color={disabled ? 'textSecondary' : 'text'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.checkedTrack,
          disabled && styles.disabledTrack,
        ]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: {flex: 1},
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  disabledTrack: {opacity: 0.4},
  thumb: {
    width: 18,
    height: 18,
    margin: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: {
    width: 22,
    height: 22,
    margin: 3,
    backgroundColor: colors.onPrimary,
  },
}));
