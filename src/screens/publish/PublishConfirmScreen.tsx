import React from 'react';

import {EmptyState, LoadError, Screen} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {PreviewList} from './PreviewList';
import {PublishFooter} from './PublishFooter';
import {PublishNotices} from './PublishNotices';
import {PublishSummary} from './PublishSummary';
import {usePublishCards} from './usePublishCards';
import {usePublishPreview} from './usePublishPreview';

const TITLE = 'Publish';

export function PublishConfirmScreen({
  navigation,
  route,
}: RootScreenProps<'PublishConfirm'>) {
  const isOnline = useIsOnline();
  const request = usePublishCards();
  const state = usePublishPreview(route.params.cardIds, request.isPublishing);
  const {cards, preview, error} = state;

  if (state.isEmpty) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title="Nothing to publish"
          message="The cards you chose have been deleted."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (error && cards.length === 0) {
    return (
      <Screen title={TITLE}>
        <LoadError
          title="Couldn’t load these cards"
          error={error}
          onRetry={state.refetch}
        />
      </Screen>
    );
  }
  const isEveryCardRejected =
    cards.length === 0 && state.rejectedCards.length > 0;
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      footer={<PublishFooter state={state} request={request} />}>
      <PreviewList
        preview={preview}
        header={
          <>
            <PublishNotices state={state} />
            <PublishSummary
              cachedCards={cards}
              preview={preview}
              isLoading={!preview && !error && isOnline && !isEveryCardRejected}
            />
          </>
        }
      />
    </Screen>
  );
}
