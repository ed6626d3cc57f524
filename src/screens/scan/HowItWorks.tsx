import React from 'react';
import {StyleSheet, View} from 'react-native';

import {IconRow, RowGroup, Text} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {FlipIllustration} from './FlipIllustration';

const STEPS = [
  {icon: 'camera-outline', title: 'Front', subtitle: 'Snap the top card.'},
  {
    icon: 'rotate-3d-variant',
    title: 'Back',
    subtitle: 'Flip it, snap, next card.',
  },
  {
    icon: 'check-circle-outline',
    title: 'Review',
    subtitle: 'Check each name and price.',
  },
  {
    icon: 'storefront-outline',
    title: 'Publish',
    subtitle: 'List on your own eBay account.',
  },
] as const;

/** `isCompact` leaves room for a notice above, keeping all four steps in view. */
export function HowItWorks({isCompact}: {isCompact: boolean}) {
  const {isShort} = useLayoutSize();
  return (
    <View style={styles.container}>
      {!isCompact && !isShort && <FlipIllustration height={190} />}
      <Text role="heading" variant="title" align="center">
        Scan a whole stack in one go
      </Text>
      <RowGroup>
        {STEPS.map(step => (
          <IconRow key={step.title} {...step} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg},
});
