import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FieldError} from '../../components/FieldError';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

/** Radio chips bound to a react-hook-form field. Each of `options` is `{value, label}`. */
export function ChoiceField({control, name, rules, label, options}) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
