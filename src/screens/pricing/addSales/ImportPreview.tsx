import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {PreviewSale, SaleImportPreview} from '../../../api/generated';
import {Notice, Panel, Text} from '../../../components';
import {spacing, type ColorName, type Tone} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {formatCount, joinParts, pluralize} from '../../../utils/text';
import {EXCLUSION_LABELS, GRADE_LABELS} from '../labels';
import {SaleList, type SaleSection} from '../SaleList';

export function ImportPreview({preview}: {preview: SaleImportPreview}) {
  const {newCount, duplicateCount, skippedCount} = preview;
  const header = (
    <>
      <Panel style={styles.totals}>
        <Total label="New" count={newCount} color="success" />
        <Total label="Already added" count={duplicateCount} color="text" />
        <Total label="Skipped" count={skippedCount} color="warning" />
      </Panel>
      <Notice {...describeEffect(preview)} />
    </>
  );
  return <SaleList header={header} sections={buildSections(preview)} />;
}

type TotalProps = {label: string; count: number; color: ColorName};

function Total({label, count, color}: TotalProps) {
  return (
    <View accessible style={styles.total}>
      <Text variant="display" color={count > 0 ? color : 'textSecondary'}>
        {formatCount(count)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function describeEffect({
  newCount,
  duplicateCount,
  matchingCardCount,
}: SaleImportPreview): {tone: Tone; message: string} {
  if (newCount === 0) {
    return duplicateCount > 0
      ? {tone: 'neutral', message: 'You’ve already added these sales.'}
      : {tone: 'warning', message: 'Nothing here can be added. See why below.'};
  }
  if (matchingCardCount === 0) {
    return {
      tone: 'neutral',
      message:
        'No card of yours has a match from the last 90 days here, so no price changes.',
    };
  }
  return {
    tone: 'primary',
    message: `Updates the comps of ${pluralize(
      matchingCardCount,
      'card',
    )}. Prices you typed or saved don’t change.`,
  };
}

function describeMatch({grade, reason}: PreviewSale) {
  if (grade) {
    return {label: `Match · ${GRADE_LABELS[grade]}`, tone: 'success' as const};
  }
  return reason ? {label: EXCLUSION_LABELS[reason]} : undefined;
}

function buildSections(preview: SaleImportPreview): SaleSection[] {
  const saleRows = preview.sales.map((sale, index) => ({
    id: `sale-${index}`,
    title: sale.title,
    priceCents: sale.soldPriceCents,
    details: joinParts([
      formatDate(sale.soldAt),
      sale.isOlder && 'Over 90 days old',
    ]),
    chip: describeMatch(sale),
    isDuplicate: sale.isDuplicate,
  }));
  const skippedRows = preview.skippedRows.map((row, index) => ({
    id: `skipped-${index}`,
    title: row.title || 'No title',
    details: `Line ${formatCount(row.lineNumber)} · ${row.reason}`,
    isLeftOut: true,
  }));
  const buildSection = (
    name: string,
    totalCount: number,
    rows: SaleSection['rows'],
  ) => ({
    title: `${name} · ${formatCount(totalCount)}`,
    note:
      rows.length < totalCount
        ? `Showing the first ${formatCount(rows.length)}.`
        : undefined,
    rows,
  });
  return [
    buildSection(
      'New',
      preview.newCount,
      saleRows.filter(row => !row.isDuplicate),
    ),
    buildSection('Skipped', preview.skippedCount, skippedRows),
    buildSection(
      'Already added',
      preview.duplicateCount,
      saleRows.filter(row => row.isDuplicate),
    ),
  ];
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  total: {flexGrow: 1, alignItems: 'center'},
});
