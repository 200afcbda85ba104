import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {FieldError} from './FieldError';
import {Text} from './Text';

/** Radio chips bound to a react-hook-form field. Each of `options` is `{value, label, icon?}`. */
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
            icon={option.icon}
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
