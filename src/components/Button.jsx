import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const COLORS_BY_VARIANT = {
  primary: {label: 'text', fill: 'action', border: 'action'},
  secondary: {label: 'text', fill: 'background', border: 'border'},
  danger: {label: 'textInverse', fill: 'error', border: 'error'},
  link: {label: 'primary', fill: 'transparent', border: 'transparent'},
};

function getButtonColors(variant, isDisabled) {
  if (!isDisabled) {
    return COLORS_BY_VARIANT[variant];
  }
  const fill = variant === 'link' ? 'transparent' : 'divider';
  return {label: 'textMuted', fill, border: fill};
}

/** `primary` is yellow: use it for the one next step of a screen or card. */
export function Button({
  label,
  variant = 'primary',
  isCompact = variant === 'link',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const {
    label: labelColor,
    fill,
    border,
  } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <Text
        variant={isCompact ? 'label' : 'subheading'}
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={labelColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  link: {minWidth: sizes.touchTarget, paddingHorizontal: 0},
  label: {flexShrink: 1},
});
