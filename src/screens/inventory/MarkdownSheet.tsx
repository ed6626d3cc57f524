import {skipToken} from '@reduxjs/toolkit/query';
import React, {useState} from 'react';

import type {MarkdownRule} from '../../api/generated';
import {listingQueries} from '../../api/listingQueries';
import {SectionLabel, SegmentedControl} from '../../components';
import {Stepper} from '../pricing/Stepper';
import {PlanSheet, type PlanState} from './PlanSheet';

export const DEFAULT_MARKDOWN_PERCENT = 10;
const DEFAULT_AGE_DAYS = 30;
const AGE_OPTIONS = [
  {value: 0, label: 'Any age'},
  {value: 14, label: '14 days'},
  {value: 30, label: '30 days'},
  {value: 60, label: '60 days'},
];

export function useMarkdownPlan(rule: MarkdownRule | null): PlanState {
  const query = listingQueries.useLoadMarkdownPreviewQuery(rule ?? skipToken);
  return {
    plan: query.error ? undefined : query.currentData,
    skipReason: 'auctions and lowest prices stay as they are',
    emptyMessage: rule?.olderThanDays
      ? `None is older than ${rule.olderThanDays} days.`
      : undefined,
    isLoading: query.isFetching && !query.currentData,
    error: query.error,
    refetch: query.refetch,
  };
}

type PercentStepperProps = {value: number; onChange: (value: number) => void};

export function PercentStepper({value, onChange}: PercentStepperProps) {
  return (
    <Stepper
      label="markdown"
      value={value}
      valueText={`${value}% off`}
      min={5}
      max={90}
      step={5}
      onChange={onChange}
    />
  );
}

/** Lowers the price of every live listing above an age. Open while mounted. */
export function MarkdownSheet({onDismiss}: {onDismiss: () => void}) {
  const [percent, setPercent] = useState(DEFAULT_MARKDOWN_PERCENT);
  const [olderThanDays, setOlderThanDays] = useState(DEFAULT_AGE_DAYS);
  const state = useMarkdownPlan({percent, olderThanDays});
  return (
    <PlanSheet
      title="Mark down"
      state={state}
      onDismiss={onDismiss}
      onDone={onDismiss}>
      <SectionLabel>Listings older than</SectionLabel>
      <SegmentedControl
        label="Listings older than"
        options={AGE_OPTIONS}
        value={olderThanDays}
        onChange={setOlderThanDays}
      />
      <SectionLabel>Lower prices by</SectionLabel>
      <PercentStepper value={percent} onChange={setPercent} />
    </PlanSheet>
  );
}
