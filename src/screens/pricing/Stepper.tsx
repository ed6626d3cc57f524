import React from 'react';
import {View} from 'react-native';

import {IconButton, Text} from '../../components';
import {createThemedStyles, radii, spacing} from '../../theme';

type StepperProps = {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color="primary"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color="primary"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  stepper: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
  },
  value: {flex: 1},
}));
