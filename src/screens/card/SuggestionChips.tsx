import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {
  useListSuggestionsQuery,
  type SuggestionField,
} from '../../api/generated';
import {Chip} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';

const DEBOUNCE_MS = 200;

type SuggestionChipsProps = {
  field: SuggestionField;
  text: string;
  onChoose: (suggestion: string) => void;
};

/** Completions from the catalog and the seller's earlier cards. */
export function SuggestionChips({field, text, onChoose}: SuggestionChipsProps) {
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
  const {data} = useListSuggestionsQuery(
    {field, q: query},
    {skip: !useIsOnline()},
  );
  const suggestions = data?.suggestions.filter(value => value !== text) ?? [];
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          variant="tinted"
          label={suggestion}
          accessibilityLabel={`Use ${suggestion}`}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({chips: {gap: 6}});
