import React, {useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import type {PublishProgress} from '../../api/generated';
import {IconBadge, Panel, ProgressBar, Text} from '../../components';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {spacing} from '../../theme';
import {CardFan} from './CardFan';
import {
  calculateFinishedRatio,
  describeNextStep,
  describeProgress,
} from './progressLabels';

/** Reports the change from pending to finished, by haptics and to screen readers. */
function useCompletionFeedback(progress: PublishProgress) {
  const {haptics} = useDeviceServices();
  const wasPending = useRef(false);
  useEffect(() => {
    if (wasPending.current && progress.pendingCount === 0) {
      haptics.trigger(progress.failedCount > 0 ? 'error' : 'success');
      AccessibilityInfo.announceForAccessibility(
        describeProgress(progress).label,
      );
    }
    wasPending.current = progress.pendingCount > 0;
  }, [haptics, progress]);
}

export function ProgressSummary({progress}: {progress: PublishProgress}) {
  useCompletionFeedback(progress);
  const {label, tone, icon} = describeProgress(progress);
  const isPending = progress.pendingCount > 0;
  return (
    <Panel>
      <View>
        <CardFan uris={progress.items.map(item => item.thumbnailUrl)} />
        {!isPending && (
          <View style={styles.badge}>
            <IconBadge name={icon} tone={tone} size={44} />
          </View>
        )}
      </View>
      <View style={styles.labels}>
        <Text role="heading" variant="title" align="center">
          {label}
        </Text>
        <Text color="textSecondary" align="center">
          {describeNextStep(progress)}
        </Text>
      </View>
      {isPending && (
        <ProgressBar
          label={label}
          progress={calculateFinishedRatio(progress)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', bottom: -spacing.xs, alignSelf: 'center'},
  labels: {gap: 2},
});
