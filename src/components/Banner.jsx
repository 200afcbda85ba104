import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones} from '../theme';
import {Icon} from './Icon';
import {SplitRow} from './SplitRow';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A tinted message. With `onPress` the whole banner is a button, marked by `actionLabel` or a chevron. */
export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  actionLabel,
  onPress,
  style,
}) {
  const {foreground, background} = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <SplitRow
        style={styles.text}
        trailing={
          actionLabel && (
            <Text variant="label" color={foreground}>
              {actionLabel}
            </Text>
          )
        }>
        {title && <Text variant="label">{title}</Text>}
        {message && <Text color={title ? 'textMuted' : 'text'}>{message}</Text>}
      </SplitRow>
      {onPress && !actionLabel && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: {flex: 1},
});
