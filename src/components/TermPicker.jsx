import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {capitalizeFirstLetter} from '../utils/text';
import {Button} from './Button';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {TextField} from './TextField';

const MAX_TERM_LENGTH = 40;
const MAX_TERM_COUNT = 50;
const EMPTY_DRAFT = {text: '', terms: []};

function parseTerms(text) {
  const terms = text.split(',').map(part => part.trim().toLowerCase());
  return [...new Set(terms)].filter(Boolean);
}

export function excludeTerms(terms, excludedTerms) {
  return terms.filter(term => !excludedTerms.includes(term));
}

/**
 * Chooses lower-case `terms` from `suggestions`, or from what the user types. Typing calls
 * `onDraftChange` with the terms so far, because pressing Save does not blur the field.
 */
export function TermPicker({
  terms,
  suggestions,
  inputLabel,
  onChange,
  onDraftChange,
}) {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const addedTerms = excludeTerms(terms, draft.terms);

  function toggleTerm(term) {
    onChange(
      terms.includes(term) ? excludeTerms(terms, [term]) : [...terms, term],
    );
  }

  function updateDraft(text) {
    const draftTerms = excludeTerms(parseTerms(text), addedTerms);
    setDraft({text, terms: draftTerms});
    onDraftChange([...addedTerms, ...draftTerms]);
  }

  function addDraftTerms() {
    setDraft(EMPTY_DRAFT);
    onChange(terms);
  }

  return (
    <View style={styles.picker}>
      <ChipGroup>
        {[...new Set([...suggestions, ...addedTerms])].map(term => (
          <Chip
            key={term}
            role="checkbox"
            label={capitalizeFirstLetter(term)}
            icon={terms.includes(term) ? 'check' : 'plus'}
            isSelected={terms.includes(term)}
            onPress={() => toggleTerm(term)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={inputLabel}
        isLabelHidden
        placeholder={inputLabel}
        value={draft.text}
        maxLength={MAX_TERM_LENGTH}
        error={
          terms.length > MAX_TERM_COUNT
            ? `You can have up to ${MAX_TERM_COUNT}. Please remove some.`
            : undefined
        }
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={updateDraft}
        onSubmitEditing={addDraftTerms}
        onBlur={addDraftTerms}
        trailing={
          draft.text !== '' && (
            <Button variant="link" label="Add" onPress={addDraftTerms} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.md},
});
