import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function Badge({label, tone = 'primary', icon, style}) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semiBold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
