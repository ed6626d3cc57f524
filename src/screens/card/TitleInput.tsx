import React, {type ReactNode} from 'react';
import {View} from 'react-native';
import {
  Chip,
  ChipGroup,
  TextField,
  type TextFieldProps,
} from '../../components';
import {MAX_TITLE_LENGTH} from '../../utils/draftRules';
import {
  appendTerm,
  listSearchTerms,
  type SearchTermFields,
} from './searchTerms';

type TitleInputProps = Pick<
  TextFieldProps,
  'ref' | 'labelNote' | 'error' | 'onBlur'
> & {
  /** Its `title` is the field's text. */
  card: SearchTermFields;
  onChange: (title: string) => void;
  /** Chips that follow the search terms. */
  children?: ReactNode;
};

/** A listing title with its length and its one-tap search terms. */
export function TitleInput({
  card,
  onChange,
  children,
  ...fieldProps
}: TitleInputProps) {
  return (
    <View>
      <TextField
        {...fieldProps}
        label="Title"
        placeholder="Written from the card’s details"
        counter={`${card.title.length}/${MAX_TITLE_LENGTH}`}
        value={card.title}
        onChangeText={text => onChange(text.replace(/\n/g, ' '))}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipGroup>
        {listSearchTerms(card).map(term => (
          <Chip
            key={term}
            variant="tinted"
            icon="plus"
            label={term}
            accessibilityLabel={`Add ${term} to the title`}
            onPress={() => onChange(appendTerm(card.title, term))}
          />
        ))}
        {children}
      </ChipGroup>
    </View>
  );
}
