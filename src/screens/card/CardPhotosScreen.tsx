import {useIsFocused} from '@react-navigation/native';
import React, {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Card, CardSide} from '../../api/types';
import {Button, IconButton, SegmentedControl, Text} from '../../components';
import {useCard} from '../../hooks/useCards';
import type {RootScreenProps} from '../../navigation/types';
import {isCardEditable} from '../../store/cardView';
import {overlayColors, spacing, ThemeProvider} from '../../theme';
import {getCardName, toOptions} from '../../utils/cardLabels';
import {SIDE_LABELS} from '../scan/SideIndicator';
import {CardUnavailableScreen} from './CardUnavailableScreen';
import {usePhotoActions} from './usePhotoActions';
import {ZoomablePhoto} from './ZoomablePhoto';

/** Both sides of a card at full size, always on a dark background. */
export function CardPhotosScreen({
  navigation,
  route,
}: RootScreenProps<'CardPhotos'>) {
  const {cardId, side} = route.params;
  const {card, ...loadState} = useCard(cardId);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!card) {
    return <CardUnavailableScreen {...loadState} title="Photos" />;
  }
  return (
    <ThemeProvider appearance="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, spacing.md),
          },
        ]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
          <SegmentedControl
            label="Side"
            options={toOptions(SIDE_LABELS)}
            value={side}
            onChange={nextSide => navigation.setParams({side: nextSide})}
            style={styles.sides}
          />
        </View>
        <SidePhoto key={card[`${side}ImageUrl`]} card={card} side={side} />
        {isCardEditable(card) && <PhotoActions card={card} side={side} />}
      </View>
    </ThemeProvider>
  );
}

type SideProps = {card: Card; side: CardSide};

function SidePhoto({card, side}: SideProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const uri = card[`${side}ImageUrl`];
  if (uri && !hasFailed) {
    return (
      <ZoomablePhoto
        uri={uri}
        label={`${SIDE_LABELS[side]} of ${getCardName(card)}`}
        onError={() => setHasFailed(true)}
      />
    );
  }
  return (
    <View style={styles.missingPhoto}>
      <Text color="textSecondary" align="center">
        {uri
          ? 'Couldn’t load this photo. Check your connection.'
          : `There’s no photo of the ${side} yet.`}
      </Text>
      {uri && (
        <Button
          variant="text"
          label="Retry"
          onPress={() => setHasFailed(false)}
        />
      )}
    </View>
  );
}

function PhotoActions({card, side}: SideProps) {
  const {retakePhoto, swapPhotos} = usePhotoActions(card);
  return (
    <View style={styles.actions}>
      <Button
        variant="text"
        icon="camera-retake-outline"
        label={`Retake ${side}`}
        onPress={() => retakePhoto(side)}
      />
      <Button
        variant="text"
        icon="swap-horizontal"
        label="Swap sides"
        onPress={swapPhotos}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, gap: spacing.sm, backgroundColor: overlayColors.background},
  bar: {flexDirection: 'row', alignItems: 'center', padding: 6},
  sides: {flex: 1, marginLeft: spacing.xl, marginRight: 68},
  missingPhoto: {flex: 1, justifyContent: 'center', padding: spacing.xl},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
  },
});
