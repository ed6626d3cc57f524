import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, OptionSheet} from '../../components';
import {useBatch} from '../../hooks/useBatches';
import {spacing} from '../../theme';
import {toOptions} from '../../utils/cardLabels';
import {BatchLabelSheet} from '../scan/BatchLabelSheet';
import type {ReviewSort} from './useSortedCards';

const SORT_LABELS: Record<ReviewSort, string> = {
  scanOrder: 'Scan order',
  attention: 'Needs attention',
};

type BatchToolbarProps = {
  batchId: string;
  sort: ReviewSort;
  onSortChange: (sort: ReviewSort) => void;
  /** While editing, only the sort order can be changed. */
  isEditing: boolean;
  /** Omitted when no card can be edited. */
  onStartEditing?: () => void;
};

export function BatchToolbar({
  batchId,
  sort,
  onSortChange,
  isEditing,
  onStartEditing,
}: BatchToolbarProps) {
  const navigation = useNavigation();
  const batch = useBatch(batchId);
  const [openSheet, setOpenSheet] = useState<'sort' | 'label'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.toolbar}
        contentContainerStyle={styles.chips}>
        <Chip
          icon="sort"
          label={SORT_LABELS[sort]}
          accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
          onPress={() => setOpenSheet('sort')}
        />
        {!isEditing && (
          <>
            {onStartEditing && (
              <Chip
                icon="pencil-outline"
                label="Edit many"
                onPress={() => onStartEditing()}
              />
            )}
            <Chip
              icon="camera-plus-outline"
              label="Scan more"
              onPress={() => navigation.navigate('Camera', {batchId})}
            />
            <Chip
              icon="archive-outline"
              disabled={!batch}
              label={batch?.storageLabel || 'Label'}
              accessibilityLabel={`Storage label: ${
                batch?.storageLabel || 'none'
              }`}
              onPress={() => setOpenSheet('label')}
            />
          </>
        )}
      </ScrollView>
      <OptionSheet
        isVisible={openSheet === 'sort'}
        title="Sort by"
        options={toOptions(SORT_LABELS)}
        value={sort}
        onChange={onSortChange}
        onDismiss={closeSheet}
      />
      {openSheet === 'label' && batch && (
        <BatchLabelSheet batch={batch} onDismiss={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {marginHorizontal: -spacing.lg},
  chips: {gap: 6, paddingHorizontal: spacing.lg},
});
