import React from 'react';
import {View} from 'react-native';
import {createThemedStyles, overlayColors, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon
        name="cloud-off-outline"
        size={16}
        overlayColor={overlayColors.text}
      />
      <Text variant="captionStrong" style={styles.label}>
        You're offline
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: isDark ? colors.surfaceMuted : colors.inverseSurface,
  },
  label: {color: overlayColors.text},
}));
