import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {formatPence} from '../../utils/money';

export function FeeTotals({totals}) {
  const {chargedPence, refundedPence, netPence} = totals;
  return (
    <View accessible style={styles.panel}>
      <Text variant="overline" color="primaryLight">
        Fees paid so far
      </Text>
      <Text variant="display" color="textInverse">
        {formatPence(netPence)}
      </Text>
      {refundedPence > 0 && (
        <Text color="primaryLight">
          {formatPence(chargedPence)} charged, less {formatPence(refundedPence)}{' '}
          refunded
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
  },
});
