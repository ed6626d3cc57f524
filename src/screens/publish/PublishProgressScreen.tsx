import {FlashList} from '@shopify/flash-list';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import type {PublishProgress} from '../../api/generated';
import {api} from '../../api/tags';
import {
  CardListSkeleton,
  EmptyState,
  HeaderAction,
  LoadError,
  Notice,
  Screen,
  Skeleton,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {radii, spacing} from '../../theme';
import {formatCount} from '../../utils/text';
import {ProgressFooter} from './ProgressFooter';
import {getProgressTitle} from './progressLabels';
import {ProgressSummary} from './ProgressSummary';
import {ResultRow} from './ResultRow';
import {usePublishProgress} from './usePublishProgress';

export function PublishProgressScreen({
  navigation,
}: RootScreenProps<'PublishProgress'>) {
  const {data: progress, error, isFetching, refetch} = usePublishProgress();

  if (progress && progress.totalCount > 0) {
    return <ProgressList progress={progress} />;
  }
  function renderContent() {
    if (progress) {
      return (
        <EmptyState
          icon="upload"
          title="Nothing is being published"
          message="Choose cards from Ready to put them on eBay."
          action={{
            label: 'Open Inventory',
            onPress: () =>
              navigation.popTo('Home', {
                screen: 'Inventory',
                params: {tab: 'ready'},
              }),
          }}
        />
      );
    }
    return error && !isFetching ? (
      <LoadError
        title="Couldn’t load the results"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <>
        <Skeleton height={220} radius={radii.md} />
        <CardListSkeleton rowCount={4} />
      </>
    );
  }
  return <Screen title="Publishing">{renderContent()}</Screen>;
}

function ProgressList({progress}: {progress: PublishProgress}) {
  const {items, totalCount} = progress;
  const isConnected = useCurrentUser()?.marketplaceConnected ?? true;
  const needsReconnect =
    !isConnected && items.some(item => item.failureCode === 'reauth');
  const canStop = items.some(
    item => item.action === 'publish' && item.status === 'pending',
  );
  return (
    <Screen
      title={getProgressTitle(progress)}
      isScrollable={false}
      headerRight={canStop && <StopAction />}
      footer={
        <ProgressFooter progress={progress} needsReconnect={needsReconnect} />
      }>
      <FlashList
        data={items}
        keyExtractor={item => `${item.action}/${item.cardId}`}
        // Failures move to the top, which must not scroll the summary away.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {needsReconnect && (
              <Notice
                tone="warning"
                icon="link-variant-off"
                title="eBay signed Flipstack out"
                message="Live listings aren’t affected. Reconnect, then retry the rest."
              />
            )}
            <ProgressSummary progress={progress} />
          </View>
        }
        ListFooterComponent={
          totalCount > items.length ? (
            <Text variant="caption" color="textSecondary" align="center">
              and {formatCount(totalCount - items.length)} more
            </Text>
          ) : null
        }
        renderItem={({item}) => (
          <View style={styles.row}>
            <ResultRow item={item} />
          </View>
        )}
      />
    </Screen>
  );
}

function StopAction() {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [stopPublishing, {isLoading}] = api.useStopPublishingMutation();

  async function confirmStop() {
    const isConfirmed = await confirm({
      title: 'Stop publishing?',
      message:
        'Cards that have reached eBay stay live. The rest wait under Ready.',
      confirmLabel: 'Stop publishing',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    const result = isConfirmed ? await stopPublishing() : undefined;
    if (result?.error) {
      showSnackbar({message: getErrorMessage(result.error)});
    }
  }

  return (
    <HeaderAction
      label="Stop"
      disabled={!isOnline}
      isLoading={isLoading}
      onPress={confirmStop}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {gap: spacing.md, marginBottom: spacing.md},
  row: {paddingBottom: spacing.sm},
});
