import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState, LoadError, Panel, Screen, Skeleton} from '../../components';
import type {LoadState} from '../../hooks/useCards';
import {CARD_ASPECT_RATIO, radii, spacing} from '../../theme';
import {useSummaryPhotoWidth} from './CardSummaryLayout';

/** The states of a card that is loading, failed to load, or was deleted. */
export function CardUnavailableScreen({
  title,
  isLoading,
  error,
  refetch,
}: LoadState & {title: string}) {
  const navigation = useNavigation();
  if (isLoading) {
    return (
      <Screen title={title}>
        <CardSkeleton />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {error ? (
        <LoadError
          title="Couldn’t load this card"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title="This card was deleted"
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}

function CardSkeleton() {
  const photoWidth = useSummaryPhotoWidth();
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
      <View style={styles.summary}>
        <Skeleton width={photoWidth} height={photoWidth / CARD_ASPECT_RATIO} />
        <View style={styles.lines}>
          <Skeleton width="70%" height={22} />
          <Skeleton width="90%" />
          <Skeleton width="45%" />
          <Skeleton width={110} height={22} radius={radii.md} />
        </View>
      </View>
      <Panel>
        <Skeleton width="30%" height={18} />
        <Skeleton height={96} />
      </Panel>
      <Panel>
        <Skeleton height={72} radius={radii.md} />
        <Skeleton height={44} radius={radii.md} />
        <Skeleton height={56} radius={radii.md} />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  summary: {flexDirection: 'row', gap: spacing.lg},
  lines: {flex: 1, gap: spacing.md},
});
