import {StackActions, useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {View, type LayoutRectangle} from 'react-native';

import {Dialog, IconButton, Notice} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import type {TemporaryPhoto} from '../../services/types';
import {pluralize} from '../../utils/text';
import {CameraUnavailable} from './CameraUnavailable';
import {ShrinkingPhoto} from './effects';
import {PairingPreview} from './PairingPreview';
import {getLastThumbnailFrame, RecentStrip} from './RecentStrip';
import {ScannedCardSheet} from './ScannedCardSheet';
import {BatchCounter, DoneButton} from './ScannerControls';
import {useCameraAccess} from './useCameraAccess';
import {useCaptureSession} from './useCaptureSession';
import {Viewfinder} from './Viewfinder';

function getHint(isAwaitingBack: boolean, isOnline: boolean): string {
  if (isAwaitingBack) {
    return 'Flip it over for the back';
  }
  return isOnline
    ? 'Fill the frame with the front'
    : "You're offline. Keep scanning.";
}

export function BatchScanner({batchId}: {batchId: string}) {
  const navigation = useNavigation();
  const {haptics} = useDeviceServices();
  const isOnline = useIsOnline();
  const {access, requestPermission} = useCameraAccess();
  const session = useCaptureSession(batchId);
  const {cards, unpairedCard, lastShot, problem} = session;
  const [pickedPhotos, setPickedPhotos] = useState<TemporaryPhoto[]>([]);
  const [isUnpairedDialogVisible, setIsUnpairedDialogVisible] = useState(false);
  const [openCardId, setOpenCardId] = useState<string>();
  const [stripFrame, setStripFrame] = useState<LayoutRectangle>();
  const openCard = cards.find(card => card.id === openCardId);
  const pairedCount = cards.length - (unpairedCard ? 1 : 0);

  async function finishBatch() {
    const result = await session.finishBatch();
    setIsUnpairedDialogVisible(result === 'unpaired');
    if (result === 'closed') {
      haptics.trigger('success');
      navigation.dispatch(StackActions.popTo('BatchReview', {batchId}));
    } else if (result === 'empty' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function importPhotos() {
    const photos = await session.pickPhotos();
    if (photos.length === 1) {
      await session.addPhotos(photos);
    } else {
      setPickedPhotos(photos);
    }
  }

  if (pickedPhotos.length > 0) {
    return (
      <PairingPreview
        pickedPhotos={pickedPhotos}
        onCancel={() => setPickedPhotos([])}
        onConfirm={async photos => {
          await session.addPhotos(photos);
          setPickedPhotos([]);
        }}
      />
    );
  }

  const renderStrip = (guideFrame: LayoutRectangle | undefined) => (
    <>
      <View onLayout={event => setStripFrame(event.nativeEvent.layout)}>
        <RecentStrip cards={cards} onPressCard={setOpenCardId} />
      </View>
      {lastShot && guideFrame && stripFrame && (
        <ShrinkingPhoto
          key={lastShot.uri}
          uri={lastShot.uri}
          from={guideFrame}
          to={getLastThumbnailFrame(stripFrame, cards.length)}
        />
      )}
    </>
  );

  return (
    <>
      {access === 'granted' ? (
        <Viewfinder
          side={unpairedCard ? 'back' : 'front'}
          hint={getHint(unpairedCard !== undefined, isOnline)}
          problem={problem}
          onCapture={session.addCapture}
          renderStrip={renderStrip}
          title={
            <BatchCounter
              cardCount={pairedCount}
              valueCents={cards.reduce(
                (sum, card) => sum + (card.priceCents ?? 0),
                0,
              )}
            />
          }
          leadingControls={
            <>
              <IconButton
                icon="image-multiple-outline"
                label="Choose photos"
                variant="overlay"
                onPress={importPhotos}
              />
              <IconButton
                icon="undo"
                label="Undo last shot"
                variant="overlay"
                disabled={!session.canUndo}
                onPress={() => {
                  haptics.trigger('selection');
                  session.undoLastShot();
                }}
              />
            </>
          }
          trailingControl={
            <DoneButton disabled={cards.length === 0} onPress={finishBatch} />
          }
        />
      ) : (
        <CameraUnavailable
          access={access}
          title="Scan cards"
          pickLabel={unpairedCard ? 'Choose the back' : 'Choose photos'}
          problem={problem}
          onRequestPermission={requestPermission}
          onPickPhotos={importPhotos}>
          {cards.length > 0 && (
            <Notice
              tone={unpairedCard ? 'warning' : 'success'}
              title={`${pluralize(cards.length, 'card')} added`}
              message={
                unpairedCard
                  ? 'The last one still needs a photo of its back.'
                  : 'Add more photos, or review this batch.'
              }
              action={{label: 'Done', onPress: finishBatch}}
            />
          )}
        </CameraUnavailable>
      )}
      <Dialog
        isVisible={isUnpairedDialogVisible}
        title="The last card has no back"
        message="Flipstack needs both sides to identify and list a card."
        onDismiss={() => setIsUnpairedDialogVisible(false)}
        actions={[
          {
            label: 'Add the back',
            onPress: () => setIsUnpairedDialogVisible(false),
          },
          {
            label: 'Discard it and finish',
            variant: 'destructive',
            onPress: () => {
              if (unpairedCard) {
                session.discardCard(unpairedCard.id);
                finishBatch();
              }
            },
          },
        ]}
      />
      {openCard && (
        <ScannedCardSheet
          card={openCard}
          onDismiss={() => setOpenCardId(undefined)}
        />
      )}
    </>
  );
}
