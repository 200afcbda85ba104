import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {formatPence} from '../../utils/money';

export function SubscriptionTotals({monthlyTotalPence, yearlyTotalPence}) {
  return (
    <View accessible style={styles.panel}>
      <Text color="primaryLight">Every month</Text>
      <Text variant="display" color="textInverse">
        {formatPence(monthlyTotalPence)}
      </Text>
      <Text color="primaryLight">
        That’s {formatPence(yearlyTotalPence)} a year
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
  },
});
