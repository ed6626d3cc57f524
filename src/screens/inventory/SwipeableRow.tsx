import React, {type ReactNode} from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon, Text, Touchable, type IconName} from '../../components';
import {createThemedStyles, radii, spacing} from '../../theme';

export type RowAction = {label: string; icon: IconName; onPress: () => void};

type SwipeableRowProps = {action: RowAction; children: ReactNode};

/** Reveals a destructive action. The row offers it to screen readers itself. */
export function SwipeableRow({action, children}: SwipeableRowProps) {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            action.onPress();
          }}
          style={styles.action}>
          <Icon name={action.icon} color="error" />
          <Text
            variant="footnoteStrong"
            color="error"
            align="center"
            maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Touchable>
      )}>
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {overflow: 'visible'},
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // The vertical margin keeps the closed action behind the row's corners.
    marginVertical: 1,
    marginRight: 1,
    marginLeft: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.errorContainer,
  },
}));
