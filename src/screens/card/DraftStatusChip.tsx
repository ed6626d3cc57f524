import React from 'react';
import {CardStatusChip, formatCardStatus, StatusChip} from '../../components';
import type {CardView} from '../../hooks/useCards';

function getUploadLabel(card: CardView): string | null {
  if (card.status !== 'scanning') {
    return null;
  }
  if (card.isAwaitingBack) {
    return 'Needs its back';
  }
  if (card.rejectedItem) {
    return 'Not uploaded';
  }
  return card.hasQueuedPhotos ? 'Queued' : null;
}

export function formatDraftStatus(card: CardView): string {
  return getUploadLabel(card) ?? formatCardStatus(card.status, card.confidence);
}

/** The card's status, or its upload's while the photos are on the phone. */
export function DraftStatusChip({card}: {card: CardView}) {
  const uploadLabel = getUploadLabel(card);
  return uploadLabel ? (
    <StatusChip label={uploadLabel} icon="cloud-upload-outline" />
  ) : (
    <CardStatusChip status={card.status} confidence={card.confidence} />
  );
}
