import React from 'react';
import {View} from 'react-native';
import {createThemedStyles, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="onInverseSurface" />
      <Text variant="captionStrong" color="onInverseSurface">
        You're offline
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.inverseSurface,
  },
}));
