import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {maxLengths} from '../../api';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {spacing} from '../../theme';
import {BottomSheet} from '../BottomSheet';
import {Card} from '../Card';
import {TextField} from '../TextField';
import {AddProviderForm} from './AddProviderForm';
import {ProviderResults} from './ProviderResults';

const MAX_NAME_LENGTH = maxLengths.ProviderSuggestionInput.name;

export function ProviderSearch({initialSearch, onSelect, ...fieldProps}) {
  const [text, setText] = useState(initialSearch.slice(0, MAX_NAME_LENGTH));
  const [isAdding, setIsAdding] = useState(false);
  const search = useDebouncedValue(text.trim());

  return (
    <>
      <TextField
        icon="magnify"
        placeholder="Search by company name"
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        {...fieldProps}
      />
      {search !== '' && (
        <Card style={styles.results}>
          <ProviderResults
            search={search}
            onSelect={onSelect}
            onAdd={() => setIsAdding(true)}
          />
        </Card>
      )}
      <BottomSheet
        title="Add a company"
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}>
        <AddProviderForm initialName={search} onAdded={onSelect} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  results: {gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
});
