import React from 'react';
import type {CardStatus} from '../api/types';
import type {Tone} from '../theme';
import {StatusChip} from './Chip';
import type {IconName} from './Icon';

const STATUS_APPEARANCE = {
  scanning: {label: 'Identifying', tone: 'neutral', icon: 'line-scan'},
  identified: {label: 'Identified', tone: 'primary', icon: 'auto-fix'},
  needs_review: {label: 'Needs review', tone: 'warning', icon: 'alert'},
  ready: {label: 'Ready', tone: 'success', icon: 'check'},
  publishing: {label: 'Publishing', tone: 'primary', icon: 'upload'},
  listed: {label: 'Listed', tone: 'primary', icon: 'storefront-outline'},
  failed: {label: 'Not published', tone: 'error', icon: 'alert-circle'},
  sold: {label: 'Sold', tone: 'success', icon: 'cash'},
  ended: {label: 'Ended', tone: 'neutral', icon: 'stop-circle-outline'},
} satisfies Record<CardStatus, {label: string; tone: Tone; icon: IconName}>;

/** The status in a seller's words; `confidence` (0 to 1) shows until review. */
export function formatCardStatus(
  status: CardStatus,
  confidence?: number | null,
): string {
  const {label} = STATUS_APPEARANCE[status];
  const isUnreviewed = status === 'identified' || status === 'needs_review';
  return isUnreviewed && confidence
    ? `${label} · ${Math.round(confidence * 100)}%`
    : label;
}

type CardStatusChipProps = {status: CardStatus; confidence?: number | null};

export function CardStatusChip({status, confidence}: CardStatusChipProps) {
  const {tone, icon} = STATUS_APPEARANCE[status];
  return (
    <StatusChip
      label={formatCardStatus(status, confidence)}
      tone={tone}
      icon={icon}
    />
  );
}
