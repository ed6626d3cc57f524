import React from 'react';
import {
  CardListSkeleton,
  EmptyState,
  LoadError,
  Panel,
  Screen,
  Skeleton,
} from '../../components';
import {useBatchCards} from '../../hooks/useCards';
import type {RootScreenProps} from '../../navigation/types';
import {BatchReview, BATCH_REVIEW_TITLE} from './BatchReview';

export function BatchReviewScreen({
  navigation,
  route,
}: RootScreenProps<'BatchReview'>) {
  const {batchId} = route.params;
  const {cards, isLoading, error, refetch} = useBatchCards(batchId);

  if (cards.length > 0) {
    return <BatchReview batchId={batchId} cards={cards} refetch={refetch} />;
  }
  if (isLoading) {
    return (
      <Screen title={BATCH_REVIEW_TITLE}>
        <Panel>
          <Skeleton width="25%" height={12} />
          <Skeleton width="45%" height={26} />
          <Skeleton height={6} />
        </Panel>
        <CardListSkeleton />
      </Screen>
    );
  }
  return (
    <Screen title={BATCH_REVIEW_TITLE}>
      {error ? (
        <LoadError
          title="Couldn’t load this batch"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <EmptyState
          icon="camera-outline"
          title="No cards in this batch"
          message="Scan the front and back of a card and it appears here."
          action={{
            label: 'Scan cards',
            onPress: () => navigation.replace('Camera', {batchId}),
          }}
        />
      )}
    </Screen>
  );
}
