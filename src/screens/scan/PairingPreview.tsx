import {usePreventRemove} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  ActionRow,
  Button,
  Notice,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import type {TemporaryPhoto} from '../../services/types';
import {spacing} from '../../theme';
import {splitIntoChunks} from '../../utils/arrays';
import {pluralize} from '../../utils/text';
import {interleaveHalves, swapItems} from './pairing';
import {PairRow} from './PairRow';

const ORDER_OPTIONS = [
  {value: 'alternating', label: 'Front, then back'},
  {value: 'frontsFirst', label: 'All fronts first'},
] as const;

type PhotoOrder = (typeof ORDER_OPTIONS)[number]['value'];

type PairingPreviewProps = {
  pickedPhotos: TemporaryPhoto[];
  /** Receives the photos as front, back, front, back. */
  onConfirm: (photos: TemporaryPhoto[]) => Promise<void>;
  onCancel: () => void;
};

export function PairingPreview({
  pickedPhotos,
  onConfirm,
  onCancel,
}: PairingPreviewProps) {
  const [photos, setPhotos] = useState(pickedPhotos);
  const [order, setOrder] = useState<PhotoOrder>('alternating');
  const [selectedPhoto, setSelectedPhoto] = useState<TemporaryPhoto>();
  const [isSaving, setIsSaving] = useState(false);
  const pairs = splitIntoChunks(photos, 2);

  // Back returns to the camera instead of leaving the batch.
  usePreventRemove(true, onCancel);

  function updatePhotos(newPhotos: TemporaryPhoto[]) {
    setPhotos(newPhotos);
    setSelectedPhoto(undefined);
    if (newPhotos.length === 0) {
      onCancel();
    }
  }

  function changeOrder(newOrder: PhotoOrder) {
    const keptPhotos = pickedPhotos.filter(photo => photos.includes(photo));
    setOrder(newOrder);
    updatePhotos(
      newOrder === 'frontsFirst' ? interleaveHalves(keptPhotos) : keptPhotos,
    );
  }

  function selectOrSwapPhoto(photo: TemporaryPhoto) {
    if (selectedPhoto) {
      updatePhotos(
        swapItems(photos, photos.indexOf(selectedPhoto), photos.indexOf(photo)),
      );
    } else {
      setSelectedPhoto(photo);
    }
  }

  const footer = selectedPhoto ? (
    <ActionRow
      secondary={
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => setSelectedPhoto(undefined)}
        />
      }
      primary={
        <Button
          label="Leave out photo"
          variant="destructive"
          onPress={() =>
            updatePhotos(photos.filter(photo => photo !== selectedPhoto))
          }
        />
      }
    />
  ) : (
    <Button
      label={`Add ${pluralize(pairs.length, 'card')}`}
      isLoading={isSaving}
      onPress={() => {
        setIsSaving(true);
        onConfirm(photos);
      }}
    />
  );

  const header = (
    <View style={styles.header}>
      {pickedPhotos.length > 2 && (
        <SegmentedControl
          label="Order of the photos"
          options={ORDER_OPTIONS}
          value={order}
          onChange={changeOrder}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {selectedPhoto
          ? 'Tap another photo to swap the two.'
          : 'Tap a photo to move it or leave it out.'}
      </Text>
      {photos.length % 2 === 1 && (
        <Notice
          tone="warning"
          message="The last card has no back. You can add it next."
        />
      )}
    </View>
  );

  return (
    <Screen title="Check the pairs" isScrollable={false} footer={footer}>
      <FlashList
        data={pairs}
        extraData={selectedPhoto}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        renderItem={({item, index}) => (
          <PairRow
            photos={item}
            cardNumber={index + 1}
            selectedPhoto={selectedPhoto}
            onPressPhoto={selectOrSwapPhoto}
            onSwapSides={() =>
              updatePhotos(swapItems(photos, index * 2, index * 2 + 1))
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  header: {gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md},
});
