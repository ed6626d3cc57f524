import {StackActions, useNavigation} from '@react-navigation/native';

import {getErrorCode} from '../../api/errors';
import type {PublishPreview} from '../../api/listingQueries';
import {api} from '../../api/tags';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {useAppDispatch} from '../../store/hooks';

/** Publishes a preview's unblocked cards at the versions that it showed. */
export function usePublishCards() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {haptics} = useDeviceServices();
  const [sendPublishRequest, result] = api.usePublishCardsMutation();

  async function publishCards({items, termsVersion}: PublishPreview) {
    const cards = items
      .filter(item => item.blockers.length === 0)
      .map(({card}) => ({cardId: card.id, version: card.version}));
    const request = sendPublishRequest({publishRequest: {cards, termsVersion}});
    const {error} = await request;
    if (error) {
      haptics.trigger('error');
      // A refusal means that the cards or the connection differ from the preview.
      dispatch(api.util.invalidateTags(['Card', 'User']));
    } else if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('PublishProgress'));
    } else {
      // The seller opened another screen meanwhile, and can return to this one.
      request.reset();
    }
  }

  return {
    publishCards,
    isPublishing: result.isLoading || result.isSuccess,
    // The reconnect prompt reports `reauth`.
    error: getErrorCode(result.error) === 'reauth' ? undefined : result.error,
  };
}
