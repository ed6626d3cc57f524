import React from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {Chip, ChipGroup, TextField} from '../../components';
import {MAX_TITLE_LENGTH} from '../../utils/draftRules';
import type {CardFormValues, Draft} from './cardForm';
import {findTitleError} from './cardValidation';
import {appendTerm, listSearchTerms} from './searchTerms';

/** Follows the title formula until the seller edits it. */
export function TitleField({draft}: {draft: Draft}) {
  const {field, fieldState} = useController<CardFormValues, 'title'>({
    name: 'title',
  });
  const isCustom = field.value !== null;
  const lengthError = draft.title.trim() && findTitleError(draft.title);
  return (
    <View>
      <TextField
        ref={field.ref}
        label="Title"
        labelNote={isCustom ? 'edited' : undefined}
        placeholder="Written from the card’s details"
        counter={`${draft.title.length}/${MAX_TITLE_LENGTH}`}
        value={draft.title}
        onChangeText={text => field.onChange(text.replace(/\n/g, ' '))}
        onBlur={field.onBlur}
        error={lengthError || fieldState.error?.message}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipGroup>
        {listSearchTerms(draft).map(term => (
          <Chip
            key={term}
            variant="tinted"
            icon="plus"
            label={term}
            accessibilityLabel={`Add ${term} to the title`}
            onPress={() => field.onChange(appendTerm(draft.title, term))}
          />
        ))}
        {isCustom && (
          <Chip
            variant="tinted"
            icon="restore"
            label="Reset title"
            onPress={() => field.onChange(null)}
          />
        )}
      </ChipGroup>
    </View>
  );
}
