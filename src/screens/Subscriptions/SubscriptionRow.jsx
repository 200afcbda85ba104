import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatShortDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {getSectorIcon} from '../../utils/sectors';

export function SubscriptionRow({subscription, onPress}) {
  const {nextExpectedDate, charges, prefill, risePercent} = subscription;
  return (
    <ListRow
      icon={getSectorIcon(prefill.provider?.sector ?? 'subscription')}
      title={subscription.merchant}
      subtitle={
        nextExpectedDate
          ? `Expected ${formatShortDate(nextExpectedDate)}`
          : `Last paid ${formatShortDate(charges.at(-1).date)}`
      }
      trailing={
        <View style={styles.amount}>
          <Text variant="subheading">
            {formatPence(subscription.amountPence)}
          </Text>
          {risePercent !== null && (
            <Badge tone="accent" label={`+${risePercent}%`} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  amount: {alignItems: 'flex-end'},
});
