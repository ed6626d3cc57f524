import React, {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {InventorySummary, InventoryTab} from '../../api/types';
import {Chip} from '../../components';
import {spacing} from '../../theme';
import {formatCount, joinParts} from '../../utils/text';
import {TAB_WORDING, TABS} from './tabs';

type TabChipsProps = {
  tab: InventoryTab;
  summary: InventorySummary | undefined;
  onChange: (tab: InventoryTab) => void;
};

export function TabChips({tab, summary, onChange}: TabChipsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const widths = useRef({content: 0, viewport: 0});

  // Scrolling in proportion to the index keeps the selected chip visible.
  function revealSelectedChip() {
    const {content, viewport} = widths.current;
    const ratio = TABS.indexOf(tab) / (TABS.length - 1);
    scrollRef.current?.scrollTo({x: Math.max(0, content - viewport) * ratio});
  }
  useEffect(revealSelectedChip, [tab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({nativeEvent}) => {
        widths.current.viewport = nativeEvent.layout.width;
        revealSelectedChip();
      }}
      onContentSizeChange={width => {
        widths.current.content = width;
        revealSelectedChip();
      }}
      style={styles.scroll}
      contentContainerStyle={styles.chips}>
      {TABS.map(value => {
        const count = summary?.[value].count;
        return (
          <Chip
            key={value}
            role="tab"
            label={joinParts(
              [TAB_WORDING[value].label, count && formatCount(count)],
              ' ',
            )}
            isSelected={value === tab}
            onPress={() => onChange(value)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, flexShrink: 0},
  chips: {gap: 6, paddingHorizontal: spacing.lg},
});
