import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatRecentDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';

const HEADINGS_BY_SOURCE_TYPE = {
  basket: {title: 'Shopping fee', icon: 'shopping-outline'},
  task: {title: 'Savings fee', icon: 'piggy-bank-outline'},
};
const REFUND_HEADING = {
  title: 'Fee refund',
  icon: 'cash-refund',
  tone: 'success',
};

function describeStatus({status, isDeclined}, isRefund) {
  if (status === 'paid') {
    return {label: isRefund ? 'Refunded' : 'Paid'};
  }
  if (status === 'failed') {
    return {label: 'Cancelled'};
  }
  return isDeclined && !isRefund
    ? {label: 'Card declined', color: 'error'}
    : {label: 'Pending'};
}

export const FeeChargeRow = memo(function FeeChargeRow({charge}) {
  const isRefund = charge.amountPence < 0;
  const {label, color = 'textMuted'} = describeStatus(charge, isRefund);
  const amount = formatPence(Math.abs(charge.amountPence));
  return (
    <ListRow
      accessible
      {...(isRefund
        ? REFUND_HEADING
        : HEADINGS_BY_SOURCE_TYPE[charge.sourceType])}
      subtitle={[formatRecentDate(charge.createdAt), charge.description]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <View style={styles.amount}>
          <Text variant="subheading" color={isRefund ? 'success' : 'text'}>
            {isRefund ? `+${amount}` : amount}
          </Text>
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  amount: {alignItems: 'flex-end', gap: 2},
});
