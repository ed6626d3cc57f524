import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallowEqual} from 'react-redux';

import type {InventoryTab} from '../../api/types';
import {Button, IconButton, Text, type ButtonProps} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {selectCardViews} from '../../store/cardSelectors';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {useDeleteDrafts} from '../card/useDeleteDrafts';
import {BulkPriceSheet} from '../pricing/BulkPriceSheet';
import {RepriceSheet} from './RepriceSheet';
import {useListingActions} from './useListingActions';

const OFFLINE_REASONS: Partial<Record<InventoryTab, string>> = {
  ready: 'Go online to publish.',
  listed: 'Go online to change live listings.',
  ended: 'Go online to relist or delete these cards.',
};

type SelectionBarProps = {
  tab: InventoryTab;
  cardIds: string[];
  /** Called once an action has been accepted. */
  onDone: () => void;
};

/** The bulk actions that fit the tab. */
export function SelectionBar({tab, cardIds, onDone}: SelectionBarProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The tab bar is hidden, so this bar clears the home indicator itself.
  const paddingBottom = Math.max(0, useSafeAreaInsets().bottom - spacing.md);
  const {photoFiles} = useDeviceServices();
  const deleteDrafts = useDeleteDrafts();
  const {endListings, deleteCards} = useListingActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const cards = useAppSelector(
    state =>
      selectCardViews(state, cardIds, photoFiles).filter(
        card => card.tab === tab && card.status !== 'publishing',
      ),
    shallowEqual,
  );
  const ids = cards.map(card => card.id);
  const isDisabled = cards.length === 0 || isBusy;
  const isRequestDisabled = isDisabled || !isOnline;

  async function runAction(action: () => Promise<boolean>) {
    setIsBusy(true);
    const isAccepted = await action();
    setIsBusy(false);
    if (isAccepted) {
      onDone();
    }
  }

  const openSheet = () => setIsSheetVisible(true);
  const closeSheet = () => setIsSheetVisible(false);
  const createPublishButton = (label: string): ButtonProps => ({
    label,
    disabled: isRequestDisabled,
    onPress: () => navigation.navigate('PublishConfirm', {cardIds: ids}),
  });
  const draftPriceButton: ButtonProps = {
    label: 'Pricing',
    variant: 'secondary',
    disabled: isDisabled,
    onPress: openSheet,
  };
  const buttonsByTab: Record<InventoryTab, ButtonProps[]> = {
    draft: [
      draftPriceButton,
      {
        label: 'Review',
        disabled: isDisabled,
        onPress: () =>
          navigation.navigate('CardDetail', {
            cardId: ids[0],
            reviewCardIds: ids,
          }),
      },
    ],
    ready: [draftPriceButton, createPublishButton('Publish')],
    listed: [
      {
        label: 'End',
        accessibilityLabel: 'End selected listings',
        variant: 'destructive',
        disabled: isRequestDisabled,
        onPress: () => runAction(() => endListings(cards)),
      },
      {label: 'Change price', disabled: isRequestDisabled, onPress: openSheet},
    ],
    sold: [],
    ended: [createPublishButton('Relist')],
  };

  return (
    <>
      {!isOnline && OFFLINE_REASONS[tab] && (
        <Text variant="footnote" color="textSecondary" align="center">
          {OFFLINE_REASONS[tab]}
        </Text>
      )}
      <View style={[styles.bar, {paddingBottom}]}>
        {tab !== 'listed' && (
          <IconButton
            icon="trash-can-outline"
            label="Delete selected"
            color="error"
            disabled={tab === 'ended' ? isRequestDisabled : isDisabled}
            onPress={() =>
              runAction(() =>
                tab === 'ended' ? deleteCards(cards) : deleteDrafts(ids),
              )
            }
          />
        )}
        {buttonsByTab[tab].map(button => (
          <Button key={button.label} {...button} style={styles.button} />
        ))}
      </View>
      {isSheetVisible &&
        (tab === 'listed' ? (
          <RepriceSheet cards={cards} onDismiss={closeSheet} onDone={onDone} />
        ) : (
          <BulkPriceSheet isVisible cardIds={ids} onDismiss={closeSheet} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  button: {flexGrow: 1},
});
