import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

export function AccountList({accountNames}) {
  return (
    <View style={styles.list}>
      {accountNames.map((name, index) => (
        <View key={index} style={styles.row}>
          <Icon name="credit-card-outline" color="textMuted" />
          <Text weight="medium" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
      {accountNames.length === 0 && (
        <Text color="textMuted">
          Your bank didn’t share any open account in pounds.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  name: {flex: 1},
});
