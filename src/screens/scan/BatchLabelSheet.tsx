import React, {useState} from 'react';

import type {Batch} from '../../api/types';
import {BottomSheet, Button, TextField} from '../../components';
import {useSaveBatch} from '../../hooks/useBatches';

const MAX_LABEL_LENGTH = 40;

type BatchLabelSheetProps = {batch: Batch; onDismiss: () => void};

/** Mount it to open it. */
export function BatchLabelSheet({batch, onDismiss}: BatchLabelSheetProps) {
  const saveBatch = useSaveBatch();
  const [label, setLabel] = useState(batch.storageLabel);
  const [error, setError] = useState<string>();

  function saveLabel() {
    saveBatch(batch.id, {storageLabel: label.trim()}).then(onDismiss, () =>
      setError('That didn’t save. Free up some space and try again.'),
    );
  }

  return (
    <BottomSheet
      isVisible
      title="Where are these cards?"
      onDismiss={onDismiss}
      footer={<Button label="Save label" onPress={saveLabel} />}>
      <TextField
        label="Storage label"
        placeholder="Box 3"
        helperText="When a card sells, you’ll see this label and its position in the stack."
        error={error}
        value={label}
        onChangeText={setLabel}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveLabel}
      />
    </BottomSheet>
  );
}
