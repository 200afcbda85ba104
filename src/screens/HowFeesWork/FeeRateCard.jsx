import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {formatPence, formatPenceShort} from '../../utils/money';

const DESCRIPTIONS_BY_FEE_KIND = {
  shopping: {
    icon: 'shopping-outline',
    title: 'Shopping',
    subtitle: 'On items and delivery, when we prepare your checkouts',
    formatExample: amount => `A ${amount} basket`,
  },
  dispute: {
    icon: 'cash-refund',
    title: 'Refunds and disputes',
    subtitle: 'On the money we get back',
    formatExample: amount => `${amount} refunded`,
  },
  bill: {
    icon: 'trending-down',
    title: 'Lowering a bill',
    subtitle: 'Once, on one month’s saving',
    formatExample: amount => `${amount} a month off`,
  },
  cancellation: {
    icon: 'calendar-remove-outline',
    title: 'Cancelling a subscription',
    subtitle: 'Once, on one month’s cost',
    formatExample: amount => `${amount} a month stopped`,
  },
};

export function FeeRateCard({feeKind, rate}) {
  const {formatExample, ...heading} = DESCRIPTIONS_BY_FEE_KIND[feeKind];
  return (
    <Card style={styles.card}>
      <ListRow
        accessible
        {...heading}
        trailing={
          <Text variant="title" color="primary">
            {rate.percent}%
          </Text>
        }
      />
      <View style={styles.example}>
        <DetailRow
          label={formatExample(formatPenceShort(rate.exampleBasePence))}
          value={`${formatPence(rate.exampleFeePence)} fee`}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.xs},
  example: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
