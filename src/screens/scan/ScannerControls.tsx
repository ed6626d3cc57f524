import React, {type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Touchable} from '../../components';
import {overlayColors, radii, spacing, useLayoutSize} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {OverlayText} from './OverlayText';

const CONTROL_HEIGHT = 48;
const SHUTTER_SIZE = 76;

type ShutterButtonProps = {disabled: boolean; onPress: () => void};

export function ShutterButton({disabled, onPress}: ShutterButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={disabled}
      onPress={onPress}
      style={[styles.shutterRing, disabled && styles.disabled]}>
      {({pressed}) => (
        <View style={[styles.shutterDisc, pressed && styles.pressedDisc]} />
      )}
    </Pressable>
  );
}

export function DoneButton({disabled, onPress}: ShutterButtonProps) {
  return (
    <Touchable
      aria-label="Done"
      disabled={disabled}
      onPress={onPress}
      style={[styles.pill, styles.done, disabled && styles.disabled]}>
      <OverlayText variant="heading">Done</OverlayText>
    </Touchable>
  );
}

export function TitlePill({children}: {children: ReactNode}) {
  return (
    <View accessible style={styles.pill}>
      {children}
    </View>
  );
}

type BatchCounterProps = {cardCount: number; valueCents: number};

export function BatchCounter({cardCount, valueCents}: BatchCounterProps) {
  const {isCompact} = useLayoutSize();
  return (
    <TitlePill>
      <View style={isCompact ? styles.stackedCounter : styles.counter}>
        <OverlayText variant={isCompact ? 'captionStrong' : 'bodyStrong'}>
          {pluralize(cardCount, 'card')}
        </OverlayText>
        {valueCents > 0 && !isCompact && <View style={styles.separator} />}
        {valueCents > 0 && (
          <OverlayText variant="heading" color="money">
            {formatMoney(valueCents)}
          </OverlayText>
        )}
      </View>
    </TitlePill>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: overlayColors.selected,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.selected,
  },
  pressedDisc: {margin: 4},
  pill: {
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.control,
  },
  done: {minWidth: 100, backgroundColor: overlayColors.primary},
  separator: {
    width: 1,
    height: 14,
    opacity: 0.4,
    backgroundColor: overlayColors.textSecondary,
  },
  counter: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stackedCounter: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  disabled: {opacity: 0.4},
});
