import {useNavigation} from '@react-navigation/native';
import type {Card, CardSide} from '../../api/types';
import {useSnackbar} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {useQueueWrite} from './useQueueWrite';

export function usePhotoActions(card: Card) {
  const navigation = useNavigation();
  const {swapSides} = useCardActions();
  const queueWrite = useQueueWrite();
  const showSnackbar = useSnackbar();
  return {
    retakePhoto: (side: CardSide) =>
      navigation.navigate('Camera', {retake: {cardId: card.id, side}}),
    swapPhotos: () =>
      queueWrite(async () => {
        showSnackbar({
          message: (await swapSides(card))
            ? 'Front and back swapped.'
            : 'You can swap sides once both photos have uploaded.',
        });
      }),
  };
}
