import {useFocusEffect} from '@react-navigation/native';
import React, {useState} from 'react';

import type {Batch} from '../../api/types';
import {
  Button,
  CardListSkeleton,
  LoadErrorNotice,
  Notice,
  Screen,
  SectionLabel,
  usePullToRefresh,
} from '../../components';
import {useBatches} from '../../hooks/useBatches';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {TabScreenProps} from '../../navigation/types';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {BatchLabelSheet} from './BatchLabelSheet';
import {BatchRow} from './BatchRow';
import {CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE} from './CameraUnavailable';
import {HowItWorks} from './HowItWorks';
import {UnsentWork} from './UnsentWork';
import {useCameraPermission} from './useCameraAccess';

export function ScanScreen({navigation}: TabScreenProps<'Scan'>) {
  const {links} = useDeviceServices();
  const isOnline = useIsOnline();
  const {batches, isLoading, error, hasMore, loadMore, refetch} = useBatches();
  const {permission, refreshPermission} = useCameraPermission();
  const {isRefreshing, onRefresh} = usePullToRefresh(refetch);
  const [batchToLabel, setBatchToLabel] = useState<Batch>();
  const isCameraDenied = permission === 'denied';
  const hasLoadFailed = error !== undefined && isOnline;
  useFocusEffect(refreshPermission);

  const renderSection = (label: string, sectionBatches: Batch[]) =>
    sectionBatches.length > 0 && (
      <>
        <SectionLabel>{label}</SectionLabel>
        {sectionBatches.map(batch => (
          <BatchRow
            key={batch.id}
            batch={batch}
            onOpen={() =>
              navigation.navigate('BatchReview', {batchId: batch.id})
            }
            onResume={() => navigation.navigate('Camera', {batchId: batch.id})}
            onEditLabel={() => setBatchToLabel(batch)}
          />
        ))}
      </>
    );

  return (
    <Screen
      title="Scan"
      onRefresh={onRefresh}
      isRefreshing={isRefreshing}
      footer={
        <Button
          label="Start scanning"
          icon="camera-outline"
          onPress={() => navigation.navigate('Camera')}
        />
      }>
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={CAMERA_DENIED_TITLE}
          message={CAMERA_DENIED_MESSAGE}
          action={{label: 'Open settings', onPress: links.openAppSettings}}
        />
      )}
      {hasLoadFailed && (
        <LoadErrorNotice
          title="Couldn’t load your batches"
          error={error}
          onRetry={refetch}
        />
      )}
      <UnsentWork />
      {isLoading && <CardListSkeleton rowCount={3} />}
      {!isLoading && batches.length === 0 && (
        <HowItWorks isCompact={isCameraDenied || hasLoadFailed} />
      )}
      {renderSection(
        'In progress',
        batches.filter(batch => batch.status === 'capturing'),
      )}
      {renderSection(
        'Earlier batches',
        batches.filter(batch => batch.status !== 'capturing'),
      )}
      {hasMore && (
        <Button
          label="Show older batches"
          variant="text"
          disabled={!isOnline}
          onPress={loadMore}
        />
      )}
      {batchToLabel && (
        <BatchLabelSheet
          batch={batchToLabel}
          onDismiss={() => setBatchToLabel(undefined)}
        />
      )}
    </Screen>
  );
}
