import React, {useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';

import type {InventorySummary, InventoryTab} from '../../api/types';
import {Text, Touchable} from '../../components';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useLayoutSize,
} from '../../theme';
import {formatCount, joinParts} from '../../utils/text';
import {TAB_WORDING, TABS} from './tabs';

type InventoryTabsProps = {
  tab: InventoryTab;
  summary: InventorySummary | undefined;
  onChange: (tab: InventoryTab) => void;
};

/** Each count is below its label, so all five tabs fit unless the text is large. */
export function InventoryTabs({tab, summary, onChange}: InventoryTabsProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const widths = useRef({content: 0, viewport: 0});

  // Scrolling in proportion to the index keeps the selected tab visible.
  function revealSelectedTab() {
    const {content, viewport} = widths.current;
    const ratio = TABS.indexOf(tab) / (TABS.length - 1);
    scrollRef.current?.scrollTo({x: Math.max(0, content - viewport) * ratio});
  }
  useEffect(revealSelectedTab, [tab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({nativeEvent}) => {
        widths.current.viewport = nativeEvent.layout.width;
        revealSelectedTab();
      }}
      onContentSizeChange={width => {
        widths.current.content = width;
        revealSelectedTab();
      }}
      style={styles.track}
      contentContainerStyle={styles.tabs}>
      {TABS.map(value => (
        <TabButton
          key={value}
          label={TAB_WORDING[value].label}
          count={summary?.[value].count}
          isSelected={value === tab}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

type TabButtonProps = {
  label: string;
  count: number | undefined;
  isSelected: boolean;
  onPress: () => void;
};

function TabButton({label, count, isSelected, onPress}: TabButtonProps) {
  const styles = useStyles();
  const {isLargeText} = useLayoutSize();
  return (
    <Touchable
      role="tab"
      aria-label={joinParts([label, count && formatCount(count)], ' ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isLargeText && styles.wideTab,
        isSelected && styles.selectedTab,
      ]}>
      <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      <Text
        variant="footnote"
        color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {count === undefined ? '–' : formatCount(count)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: 6,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  tabs: {flexGrow: 1, padding: 3},
  tab: {
    flexGrow: 1,
    minWidth: 54,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md - 3,
  },
  wideTab: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  selectedTab: {backgroundColor: colors.primary},
}));
