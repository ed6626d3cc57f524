import React from 'react';
import {useController} from 'react-hook-form';
import {Chip} from '../../components';
import type {CardFormValues, Draft} from './cardForm';
import {findTitleError} from './cardValidation';
import {TitleInput} from './TitleInput';

/** Follows the title formula until the seller edits it. */
export function TitleField({draft}: {draft: Draft}) {
  const {field, fieldState} = useController<CardFormValues, 'title'>({
    name: 'title',
  });
  const isCustom = field.value !== null;
  const lengthError = draft.title.trim() && findTitleError(draft.title);
  return (
    <TitleInput
      ref={field.ref}
      card={draft}
      labelNote={isCustom ? 'edited' : undefined}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={lengthError || fieldState.error?.message}>
      {isCustom && (
        <Chip
          variant="tinted"
          icon="restore"
          label="Reset title"
          onPress={() => field.onChange(null)}
        />
      )}
    </TitleInput>
  );
}
