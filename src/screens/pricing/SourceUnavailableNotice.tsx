import React from 'react';

import {Notice} from '../../components';

type SourceUnavailableNoticeProps = {hasSales: boolean; onRetry: () => void};

export function SourceUnavailableNotice({
  hasSales,
  onRetry,
}: SourceUnavailableNoticeProps) {
  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title="Source unavailable"
      message={
        hasSales
          ? 'eBay’s sold data isn’t answering, so recent sales may be missing. We’ll keep trying.'
          : 'eBay’s sold data isn’t answering, so we can’t tell yet what this card sells for. We’ll keep trying.'
      }
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
