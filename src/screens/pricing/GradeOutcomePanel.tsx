import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {CompGrade, GradeOutcome} from '../../api/generated';
import {Panel, ProgressBar, Text} from '../../components';
import {spacing, type ColorName} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {GRADE_LABELS} from './labels';

type GradeOutcomePanelProps = {
  grade: CompGrade;
  outcome: GradeOutcome;
  highestMedianCents: number;
  isSourceUnavailable: boolean;
};

function getGainColor(gainCents: number | null): ColorName {
  if (!gainCents) {
    return 'textSecondary';
  }
  return gainCents > 0 ? 'success' : 'error';
}

export function GradeOutcomePanel({
  grade,
  outcome: {saleCount, medianCents, gainCents},
  highestMedianCents,
  isSourceUnavailable,
}: GradeOutcomePanelProps) {
  const label = GRADE_LABELS[grade];
  const color = getGainColor(gainCents);
  const sales = pluralize(saleCount, 'sale');

  function describeSales() {
    if (medianCents !== null) {
      return `${formatMoney(medianCents)} median · ${sales}`;
    }
    return isSourceUnavailable ? 'Couldn’t be checked' : `${sales} in 90 days`;
  }

  function describeMissingGain() {
    if (medianCents === null) {
      return isSourceUnavailable ? '—' : 'Not enough sales';
    }
    return grade === 'raw' ? 'As is' : 'Needs a raw price';
  }

  return (
    <Panel>
      <View accessible style={styles.row}>
        <View style={styles.labels}>
          <Text variant="heading">{label}</Text>
          <Text variant="footnote" color="textSecondary">
            {describeSales()}
          </Text>
        </View>
        {gainCents === null ? (
          <Text variant="caption" color="textSecondary">
            {describeMissingGain()}
          </Text>
        ) : (
          <Text variant="title" color={color}>
            {formatMoney(gainCents)}
          </Text>
        )}
      </View>
      {medianCents !== null && (
        <ProgressBar
          label={`${label} median, against the highest`}
          progress={medianCents / highestMedianCents}
          color={color}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labels: {flexShrink: 1},
});
