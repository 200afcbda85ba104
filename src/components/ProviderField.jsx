import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useProviderAdvice} from '../hooks/useProviderAdvice';
import {spacing} from '../theme';
import {AdviceList} from './AdviceList';
import {ProviderSearch} from './providerField/ProviderSearch';
import {SelectedProvider} from './providerField/SelectedProvider';

/** Chooses a provider and shows the advice on it. `onChange` gets null when the choice is cleared. */
export function ProviderField({
  label = 'Provider',
  provider,
  taskType,
  contractEndDate,
  initialSearch,
  error,
  onChange,
}) {
  const [wasCleared, setWasCleared] = useState(false);
  const {advice} = useProviderAdvice({provider, taskType, contractEndDate});

  function selectProvider(selectedProvider) {
    Keyboard.dismiss();
    onChange(selectedProvider);
  }

  function clearProvider() {
    setWasCleared(true);
    onChange(null);
  }

  return (
    <View style={styles.field}>
      {provider ? (
        <SelectedProvider
          label={label}
          provider={provider}
          error={error}
          onClear={clearProvider}
        />
      ) : (
        <ProviderSearch
          label={label}
          initialSearch={initialSearch ?? ''}
          autoFocus={wasCleared}
          error={error}
          onSelect={selectProvider}
        />
      )}
      <AdviceList advice={advice} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
