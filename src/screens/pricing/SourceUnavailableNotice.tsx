import React from 'react';

import {Notice} from '../../components';

export const SOURCE_UNAVAILABLE = {
  tone: 'warning',
  icon: 'cloud-alert-outline',
  title: 'Source unavailable',
  message:
    'eBay’s sold data isn’t answering, so we can’t tell yet what this card sells for. We’ll keep trying.',
} as const;

type SourceUnavailableNoticeProps = {hasSales: boolean; onRetry: () => void};

export function SourceUnavailableNotice({
  hasSales,
  onRetry,
}: SourceUnavailableNoticeProps) {
  return (
    <Notice
      {...SOURCE_UNAVAILABLE}
      message={
        hasSales
          ? 'eBay’s sold data isn’t answering, so recent sales may be missing. We’ll keep trying.'
          : SOURCE_UNAVAILABLE.message
      }
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
