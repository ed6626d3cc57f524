import {FlashList} from '@shopify/flash-list';
import React, {type ComponentProps, type ReactElement} from 'react';
import {View} from 'react-native';

import {Divider, SectionLabel, Text} from '../../components';
import {createThemedStyles, radii, spacing} from '../../theme';
import {SaleRow} from './SaleRow';

export type SaleSection = {
  title: string;
  note?: string;
  rows: (ComponentProps<typeof SaleRow> & {id: string})[];
};

type ListItem =
  | {type: 'heading'; key: string; section: SaleSection}
  | {type: 'row'; key: string; section: SaleSection; index: number};

type SaleListProps = {header: ReactElement; sections: SaleSection[]};

function flattenSection(section: SaleSection): ListItem[] {
  const rowItems = section.rows.map(
    ({id}, index): ListItem => ({type: 'row', key: id, section, index}),
  );
  return rowItems.length > 0
    ? [{type: 'heading', key: section.title, section}, ...rowItems]
    : [];
}

/** A virtualised list that draws each non-empty section as a panel. */
export function SaleList({header, sections}: SaleListProps) {
  const styles = useStyles();

  function renderItem({item}: {item: ListItem}) {
    const {title, note, rows} = item.section;
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel>{title}</SectionLabel>
          {note && (
            <Text variant="footnote" color="textSecondary" style={styles.note}>
              {note}
            </Text>
          )}
        </View>
      );
    }
    const isFirst = item.index === 0;
    const isLast = item.index === rows.length - 1;
    return (
      <View
        style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        <SaleRow {...rows[item.index]} />
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(flattenSection)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // The anchor would follow a toggled row into its new section.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {gap: spacing.md, paddingTop: spacing.xs},
  heading: {gap: 6, paddingVertical: spacing.md},
  note: {marginHorizontal: spacing.xs, marginBottom: -spacing.xs},
  cell: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md},
  last: {borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md},
}));
