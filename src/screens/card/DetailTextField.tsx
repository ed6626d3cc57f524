import React, {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import type {SuggestionField} from '../../api/generated';
import {
  Chip,
  ChipGroup,
  TextField,
  type TextFieldProps,
} from '../../components';
import type {CardFormValues} from './cardForm';
import {MAX_TEXT_LENGTHS} from './cardValidation';
import {SuggestionChips} from './SuggestionChips';
import type {DetailEditing} from './useDetailEditing';

type TextDetailName = keyof typeof MAX_TEXT_LENGTHS;

function hasSuggestions(name: string): name is SuggestionField {
  return ['player', 'set', 'parallel', 'team'].includes(name);
}

type DetailTextFieldProps = TextFieldProps & {
  name: TextDetailName;
  editing: DetailEditing;
};

/** A detail with its uncertainty highlight, other readings and autocomplete. */
export function DetailTextField({
  name,
  editing,
  ...fieldProps
}: DetailTextFieldProps) {
  const {field, fieldState} = useController<CardFormValues, TextDetailName>({
    name,
  });
  const isUncertain = editing.isUncertain(name);
  const [initialValue] = useState(field.value);
  const candidates = editing.listCandidates(name, initialValue);
  return (
    <View>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          editing.markChecked(name);
          editing.setSuggestingName(name);
        }}
        onFocus={() => editing.setSuggestingName(name)}
        onBlur={() => {
          field.onBlur();
          editing.saveDetails();
        }}
        error={fieldState.error?.message}
        isHighlighted={isUncertain}
        labelNote={isUncertain ? 'check this' : undefined}
        maxLength={MAX_TEXT_LENGTHS[name]}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        {...fieldProps}
      />
      {candidates.length > 0 && (
        <ChipGroup>
          {candidates.map(candidate => (
            <Chip
              key={candidate}
              variant="tinted"
              label={candidate || 'Base'}
              accessibilityLabel={`${fieldProps.label}: ${candidate || 'Base'}`}
              isSelected={!isUncertain && candidate === field.value}
              onPress={() => editing.chooseValue(name, candidate)}
            />
          ))}
        </ChipGroup>
      )}
      {editing.suggestingName === name && hasSuggestions(name) && (
        <SuggestionChips
          field={name}
          text={field.value}
          onChoose={suggestion => editing.chooseValue(name, suggestion)}
        />
      )}
    </View>
  );
}
