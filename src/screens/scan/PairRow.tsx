import React from 'react';
import {View} from 'react-native';

import {CARD_SIDES} from '../../api/types';
import {
  CardThumbnail,
  IconButton,
  Panel,
  Text,
  Touchable,
} from '../../components';
import type {TemporaryPhoto} from '../../services/types';
import {
  CARD_ASPECT_RATIO,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme';
import {SIDE_LABELS} from './SideIndicator';

const PHOTO_WIDTH = 72;
const SELECTION_BORDER = 3;

type PairRowProps = {
  /** The front, then the back if there is one. */
  photos: TemporaryPhoto[];
  cardNumber: number;
  selectedPhoto: TemporaryPhoto | undefined;
  onPressPhoto: (photo: TemporaryPhoto) => void;
  onSwapSides: () => void;
};

export function PairRow({
  photos,
  cardNumber,
  selectedPhoto,
  onPressPhoto,
  onSwapSides,
}: PairRowProps) {
  const styles = useStyles();
  const [front, back] = CARD_SIDES.map((side, index) => {
    const photo: TemporaryPhoto | undefined = photos[index];
    return (
      <View key={side} style={styles.side}>
        {photo ? (
          <Touchable
            aria-label={`Card ${cardNumber} ${side}`}
            aria-selected={photo === selectedPhoto}
            onPress={() => onPressPhoto(photo)}
            style={[styles.photo, photo === selectedPhoto && styles.selected]}>
            <CardThumbnail uri={photo.uri} width={PHOTO_WIDTH} />
          </Touchable>
        ) : (
          <View style={styles.missingPhoto} />
        )}
        <Text
          variant="footnoteStrong"
          color={photo ? 'textSecondary' : 'warning'}>
          {photo ? SIDE_LABELS[side] : 'No back'}
        </Text>
      </View>
    );
  });
  return (
    <Panel style={styles.row}>
      <Text variant="heading" color="textSecondary" style={styles.number}>
        {cardNumber}
      </Text>
      {front}
      <IconButton
        icon="swap-horizontal"
        color="primary"
        label={`Swap the sides of card ${cardNumber}`}
        disabled={photos.length < 2}
        onPress={onSwapSides}
      />
      {back}
      <View style={styles.number} />
    </Panel>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
  },
  number: {flex: 1},
  side: {alignItems: 'center'},
  photo: {
    borderWidth: SELECTION_BORDER,
    borderRadius: radii.sm + 2,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.primary},
  missingPhoto: {
    width: PHOTO_WIDTH,
    height: PHOTO_WIDTH / CARD_ASPECT_RATIO,
    margin: SELECTION_BORDER,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.sm,
    borderColor: colors.warningFill,
    backgroundColor: colors.warningContainer,
  },
}));
