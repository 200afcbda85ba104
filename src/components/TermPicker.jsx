import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {capitalizeFirstLetter} from '../utils/text';
import {Button} from './Button';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {TextField} from './TextField';

const MAX_TERM_LENGTH = 40;

/** Chooses lower-case `terms` from `suggestions`, or from what the user types. */
export function TermPicker({terms, suggestions, inputLabel, onChange}) {
  const [draft, setDraft] = useState('');

  function toggleTerm(term) {
    onChange(
      terms.includes(term)
        ? terms.filter(other => other !== term)
        : [...terms, term],
    );
  }

  function addDraftTerms() {
    const draftTerms = draft
      .split(',')
      .map(text => text.trim().toLowerCase())
      .filter(Boolean);
    if (draftTerms.length > 0) {
      onChange([...new Set([...terms, ...draftTerms])]);
    }
    setDraft('');
  }

  return (
    <View style={styles.picker}>
      <ChipGroup>
        {[...new Set([...suggestions, ...terms])].map(term => (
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
        value={draft}
        maxLength={MAX_TERM_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={setDraft}
        onSubmitEditing={addDraftTerms}
        onBlur={addDraftTerms}
        trailing={
          draft !== '' && (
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
