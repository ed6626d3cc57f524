import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import sampleCards from '../../dev/sampleCards/cards.json';
import type {Card} from '../../src/api/types';
import type {ApiClient} from './api';
import {REPOSITORY_DIRECTORY} from './environment';

export function getSamplePhotoPath(sampleIndex: number, side: string): string {
  const {id} = sampleCards[sampleIndex % sampleCards.length];
  return path.join(REPOSITORY_DIRECTORY, `dev/sampleCards/${id}_${side}.jpg`);
}

/**
 * Uploads one sample card for each of `confidences` into a closed batch, and
 * waits until the fake identifier has answered with that confidence.
 */
export async function createBatch(api: ApiClient, confidences: number[]) {
  const batchId = randomUUID();
  await api.put(`/batches/${batchId}`, {isClosed: true});
  const cards: Card[] = [];
  for (const [scanIndex, confidence] of confidences.entries()) {
    const cardPath = `/cards/${randomUUID()}`;
    await api.put('/dev/identifier', {confidence});
    await api.put(cardPath, {batchId, scanIndex});
    for (const side of ['front', 'back']) {
      const buffer = readFileSync(getSamplePhotoPath(scanIndex, side));
      await api.send('PUT', `${cardPath}/images/${side}`, {
        multipart: {image: {name: 'card.jpg', mimeType: 'image/jpeg', buffer}},
      });
    }
    await api.post(`${cardPath}/identify`);
    await expect
      .poll(async () => (await api.get<Card>(cardPath)).status)
      .not.toBe('scanning');
    cards.push(await api.get<Card>(cardPath));
  }
  return {batchId, cards};
}
