import React, {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import type {RootScreenProps} from '../../navigation/types';
import {BatchScanner} from './BatchScanner';
import {RetakeScanner} from './RetakeScanner';

export function CameraScreen({route}: RootScreenProps<'Camera'>) {
  const [newBatchId] = useState(() => createUuid());
  const {batchId = newBatchId, retake} = route.params ?? {};
  return retake ? (
    <RetakeScanner {...retake} />
  ) : (
    <BatchScanner key={batchId} batchId={batchId} />
  );
}
