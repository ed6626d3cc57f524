import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Card, CardSide} from '../../api/types';
import {CardThumbnail, Icon, Touchable} from '../../components';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {overlayColors, radii, sizes} from '../../theme';

const FLIP_DURATION_MS = 350;
const PERSPECTIVE = 700;

type FlippableCardProps = {
  card: Card;
  width: number;
  onOpen: (side: CardSide) => void;
};

/** The card's photo. A tap turns it over; the corner button opens it. */
export function FlippableCard({card, width, onOpen}: FlippableCardProps) {
  const {haptics} = useDeviceServices();
  const [side, setSide] = useState<CardSide>('front');
  const angle = useSharedValue(0);
  const frontStyle = useAnimatedStyle(() => ({
    transform: [{perspective: PERSPECTIVE}, {rotateY: `${angle.get()}deg`}],
  }));
  const backStyle = useAnimatedStyle(() => ({
    transform: [
      {perspective: PERSPECTIVE},
      {rotateY: `${angle.get() - 180}deg`},
    ],
  }));
  const otherSide = side === 'front' ? 'back' : 'front';

  const flipCard = () => {
    haptics.trigger('selection');
    setSide(otherSide);
    angle.set(
      withTiming(otherSide === 'back' ? 180 : 0, {duration: FLIP_DURATION_MS}),
    );
  };

  return (
    <View style={styles.container}>
      <Touchable aria-label={`Flip to the ${otherSide}`} onPress={flipCard}>
        <Animated.View style={[styles.face, frontStyle]}>
          <CardThumbnail uri={card.frontThumbnailUrl} width={width} />
        </Animated.View>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.face, backStyle]}>
          <CardThumbnail uri={card.backThumbnailUrl} width={width} />
        </Animated.View>
      </Touchable>
      <Touchable
        aria-label={`Open the ${side} full screen`}
        onPress={() => onOpen(side)}
        style={styles.zoomTarget}>
        <View style={styles.zoomBadge}>
          <Icon
            name="arrow-expand"
            size={14}
            overlayColor={overlayColors.text}
          />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'flex-start'},
  face: {backfaceVisibility: 'hidden'},
  zoomTarget: {
    position: 'absolute',
    right: 0,
    top: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
  zoomBadge: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.control,
  },
});
