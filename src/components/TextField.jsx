import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {Text} from './Text';

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  prefix,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size={22} color="textMuted" />}
        {prefix && (
          <Text variant="bodyLarge" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // Blurring before the next field's focus would make the keyboard flicker.
          submitBehavior={
            inputProps.enterKeyHint === 'next' ? 'submit' : undefined
          }
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
});
