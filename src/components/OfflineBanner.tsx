import React from 'react';
import {View} from 'react-native';
import {OFFLINE_MESSAGE} from '../api/errors';
import {createThemedStyles, overlayColors, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export function OfflineBanner() {
  const styles = useStyles();
  useAnnouncement(OFFLINE_MESSAGE);
  return (
    <View role="alert" style={styles.banner}>
      <Icon
        name="cloud-off-outline"
        size={16}
        overlayColor={overlayColors.text}
      />
      <Text variant="captionStrong" style={styles.label}>
        {OFFLINE_MESSAGE}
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
