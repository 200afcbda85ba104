import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../theme';
import {FieldError} from '../FieldError';
import {Text} from '../Text';
import {ProviderRow} from './ProviderRow';

export function SelectedProvider({label, provider, error, onClear}) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <ProviderRow
        provider={provider}
        actionLabel="Change"
        onPress={onClear}
        style={[styles.box, error && styles.invalid]}
      />
      <FieldError message={error} />
      {provider.isPendingReview && (
        <Text variant="caption" color="textMuted">
          We’ll check this company before we write to them.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  invalid: {borderColor: colors.error},
});
