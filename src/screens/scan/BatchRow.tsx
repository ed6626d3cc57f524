import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {Batch} from '../../api/types';
import {
  Button,
  CardThumbnail,
  IconButton,
  Panel,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatDate, formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {formatCount, joinParts, pluralize} from '../../utils/text';

const THUMBNAIL_WIDTH = 44;

function getStatusChip({status, unreviewedCount, readyCount}: Batch) {
  if (status === 'capturing') {
    return {label: 'Draft', tone: 'neutral', icon: 'line-scan'} as const;
  }
  if (unreviewedCount > 0) {
    const label = `${formatCount(unreviewedCount)} to review`;
    return {label, tone: 'warning', icon: 'eye-outline'} as const;
  }
  if (readyCount > 0) {
    const label = `${formatCount(readyCount)} to publish`;
    return {label, tone: 'primary', icon: 'upload'} as const;
  }
  return {label: 'Reviewed', tone: 'success', icon: 'check'} as const;
}

function ThumbnailFan({uris}: {uris: string[]}) {
  const [topUri, ...lowerUris] = uris;
  return (
    <View style={styles.fan}>
      {lowerUris.map((uri, index) => (
        <CardThumbnail
          key={index}
          uri={uri}
          width={THUMBNAIL_WIDTH}
          style={index === 0 ? styles.rightCard : styles.leftCard}
        />
      ))}
      <CardThumbnail uri={topUri} width={THUMBNAIL_WIDTH} />
    </View>
  );
}

type BatchRowProps = {
  batch: Batch;
  onOpen: () => void;
  onEditLabel: () => void;
  onResume: () => void;
};

export function BatchRow({
  batch,
  onOpen,
  onEditLabel,
  onResume,
}: BatchRowProps) {
  const {isCompact, isLargeText} = useLayoutSize();
  const title = batch.storageLabel || formatDateTime(batch.createdAt);
  const details = joinParts([
    pluralize(batch.cardCount, 'card'),
    !isCompact && batch.storageLabel && formatDate(batch.createdAt),
  ]);
  const value = batch.valueCents > 0 && formatMoney(batch.valueCents);
  const chip = getStatusChip(batch);
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Touchable
          aria-label={joinParts([title, details, value, chip.label], ', ')}
          onPress={onOpen}
          style={[styles.row, styles.summary]}>
          {!isLargeText && <ThumbnailFan uris={batch.thumbnailUrls} />}
          <View style={styles.labels}>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {details}
              {value && ' · '}
              {value && (
                <Text variant="captionStrong" color="success">
                  {value}
                </Text>
              )}
            </Text>
            <StatusChip {...chip} style={styles.chip} />
          </View>
        </Touchable>
        <IconButton
          icon={
            batch.storageLabel ? 'archive-edit-outline' : 'archive-plus-outline'
          }
          color="textSecondary"
          label={`Storage label for ${title}`}
          onPress={onEditLabel}
        />
      </View>
      {batch.status === 'capturing' && (
        <Button
          label="Resume scanning"
          accessibilityLabel={`Resume scanning ${title}`}
          variant="secondary"
          size="small"
          onPress={onResume}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1, gap: spacing.md},
  labels: {flex: 1, gap: 2},
  chip: {alignSelf: 'flex-start', marginTop: 2},
  fan: {width: 68, alignItems: 'center', justifyContent: 'center'},
  leftCard: {
    position: 'absolute',
    transform: [{translateX: -8}, {rotate: '-9deg'}, {scale: 0.92}],
  },
  rightCard: {
    position: 'absolute',
    transform: [{translateX: 8}, {rotate: '9deg'}, {scale: 0.92}],
  },
});
