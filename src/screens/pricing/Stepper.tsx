import React, {useState} from 'react';
import {View} from 'react-native';

import {IconButton, Text, useAnnouncement} from '../../components';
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
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueText : undefined);

  function changeValue(difference: number) {
    // A fractional value, such as a 4.1% rate, must not gain floating-point error.
    const nextValue = Number((value + difference).toFixed(1));
    setHasChanged(true);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color="primary"
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="bodyStrong" align="center" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color="primary"
        disabled={value >= max}
        onPress={() => changeValue(step)}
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
