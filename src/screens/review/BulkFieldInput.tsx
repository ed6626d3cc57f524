import React from 'react';
import {View} from 'react-native';
import {Chip, ChipGroup, TextField} from '../../components';
import {CONDITION_LABELS, SPORT_LABELS} from '../../utils/cardLabels';
import {MAX_TEXT_LENGTHS} from '../card/cardValidation';
import {SuggestionChips} from '../card/SuggestionChips';
import {BULK_FIELD_LABELS, type BulkField, type BulkValues} from './bulkEdits';

type BulkFieldInputProps = {
  field: BulkField;
  values: BulkValues;
  onChange: (changes: Partial<BulkValues>) => void;
};

/** The input for the one field that a bulk edit changes. */
export function BulkFieldInput({field, values, onChange}: BulkFieldInputProps) {
  switch (field) {
    case 'year':
    case 'set':
    case 'parallel':
      return (
        <View key={field}>
          <TextField
            label={BULK_FIELD_LABELS[field]}
            placeholder={field === 'parallel' ? 'Base' : undefined}
            inputMode={field === 'year' ? 'numeric' : 'text'}
            maxLength={MAX_TEXT_LENGTHS[field]}
            autoCapitalize="words"
            autoCorrect={false}
            value={values[field]}
            onChangeText={text => onChange({[field]: text})}
          />
          {field !== 'year' && (
            <SuggestionChips
              field={field}
              text={values[field]}
              onChoose={text => onChange({[field]: text})}
            />
          )}
        </View>
      );
    case 'sport':
    case 'condition':
      return (
        <ChipGroup>
          {Object.entries(
            field === 'sport' ? SPORT_LABELS : CONDITION_LABELS,
          ).map(([value, label]) => (
            <Chip
              key={value}
              role="radio"
              variant="tinted"
              label={label}
              isSelected={values[field] === value}
              onPress={() => onChange({[field]: value})}
            />
          ))}
        </ChipGroup>
      );
  }
}
