import {StyleSheet, View} from 'react-native';

import {RetailerAvatar} from '../../components/RetailerAvatar';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

export function RetailerHeader({group}) {
  return (
    <View style={styles.header}>
      <RetailerAvatar name={group.retailer.name} size={28} />
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        style={styles.name}>
        {group.retailer.name}
      </Text>
      {group.isAvailable && (
        <Text variant="subheading">{formatPence(group.subtotalPence)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  name: {flex: 1},
});
