import {StyleSheet} from 'react-native';

import {useHasLargeText} from '../hooks/useHasLargeText';
import {colors, radii, sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 36;

/** A button by default. As a choice, give it the `checkbox` or `radio` role. */
export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  role = 'button',
  isSelected = false,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      style={[
        styles.chip,
        hasLargeText && styles.wide,
        isSelected && styles.selected,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
      <Text
        weight="medium"
        color={color}
        numberOfLines={hasLargeText ? 2 : 1}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  wide: {maxWidth: '100%'},
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  label: {flexShrink: 1},
});
