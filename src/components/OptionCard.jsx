import {StyleSheet, View} from 'react-native';

import {colors} from '../theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** One choice of a radio group. */
export function OptionCard({icon, title, subtitle, isSelected, onPress}) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      {icon && <IconTile icon={icon} tone={isSelected ? 'solid' : 'primary'} />}
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'primary' : 'border'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  text: {flex: 1},
});
