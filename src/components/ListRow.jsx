import {StyleSheet, View} from 'react-native';

import {useHasLargeText} from '../hooks/useHasLargeText';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A row of a menu or list. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="subheading" weight="medium">
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-right" size={22} color="textMuted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});
