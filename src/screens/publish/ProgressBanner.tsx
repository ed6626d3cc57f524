import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {api} from '../../api/tags';
import {
  Icon,
  IconBadge,
  IconButton,
  Panel,
  ProgressBar,
  Text,
  Touchable,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {
  calculateFinishedRatio,
  describeFailureCount,
  describeProgress,
} from './progressLabels';
import {usePublishProgress} from './usePublishProgress';

/** Opens PublishProgress while there is work in progress or an unread result. */
export function ProgressBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const progress = usePublishProgress().data;
  const [dismissResults] = api.useDismissPublishResultsMutation();
  if (!progress || progress.totalCount === 0) {
    return null;
  }
  const {label, tone, icon} = describeProgress(progress);
  const isPending = progress.pendingCount > 0;
  return (
    <Panel style={[styles.panel, style]}>
      <Touchable
        aria-label={`${label}. See results`}
        onPress={() => navigation.navigate('PublishProgress')}
        style={styles.link}>
        <IconBadge name={icon} tone={tone} />
        <View style={[styles.labels, isPending && styles.pendingLabels]}>
          <Text variant="bodyStrong">{label}</Text>
          {isPending ? (
            <ProgressBar
              label={label}
              progress={calculateFinishedRatio(progress)}
            />
          ) : (
            <Text variant="caption" color="textSecondary">
              {progress.failedCount > 0
                ? describeFailureCount(progress)
                : 'See results'}
            </Text>
          )}
        </View>
        {isPending && <Icon name="chevron-right" size={20} color="outline" />}
      </Touchable>
      {!isPending && (
        <IconButton
          icon="close"
          label="Dismiss results"
          color="textSecondary"
          disabled={!isOnline}
          onPress={() => dismissResults()}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  labels: {flex: 1},
  pendingLabels: {gap: 6},
});
