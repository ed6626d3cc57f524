import React, {useState} from 'react';
import {Image, View, type StyleProp, type ViewStyle} from 'react-native';
import {CARD_ASPECT_RATIO, createThemedStyles} from '../theme';
import {Icon} from './Icon';

type CardThumbnailProps = {
  uri: string | null | undefined;
  width?: number;
  /** Omit where neighbouring text already names the card. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** A card photo at 5:7, or a placeholder when it is missing or fails to load. */
export function CardThumbnail({
  uri,
  width = 52,
  label,
  style,
}: CardThumbnailProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const size = {
    width,
    height: Math.round(width / CARD_ASPECT_RATIO),
    borderRadius: Math.max(3, width / 16),
  };
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, size, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{uri}}
          resizeMode="cover"
          onError={() => setFailedUri(uri)}
          style={size}
        />
      ) : (
        <Icon name="cards-outline" size={width * 0.45} color="outline" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 1px 4px 1px ${colors.shadow}`,
  },
}));
