import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {OrderStatusBadge} from '../../components/OrderStatusBadge';
import {ProductImage} from '../../components/ProductImage';
import {RetailerHeading} from '../../components/RetailerHeading';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatRecentDate, formatWeekdayDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {
  CLOSE_REASON_LABELS,
  formatExpectedDate,
  isArrivalCheckDue,
} from '../../utils/orders';
import {formatCount} from '../../utils/text';

function describeProgress(order) {
  switch (order.status) {
    case 'closed':
      return CLOSE_REASON_LABELS[order.closeReason];
    case 'problem':
      return `Reported ${formatWeekdayDate(order.problemReportedAt)}`;
    case 'delivered':
      return `Arrived ${formatWeekdayDate(order.deliveredDate)}`;
    default:
      return formatExpectedDate(order);
  }
}

export function OrderCard({order}) {
  const navigation = useNavigation();
  const [firstLine, ...otherLines] = order.lines;
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
      <RetailerHeading
        name={order.retailer.name}
        trailing={<OrderStatusBadge status={order.status} />}>
        <Text variant="caption" color="textMuted">
          {[
            formatRecentDate(order.placedAt),
            formatCount(order.itemCount, 'item'),
            formatPence(order.totalPence),
          ].join(' · ')}
        </Text>
      </RetailerHeading>
      <View style={styles.row}>
        <ProductImage url={firstLine.imageUrl} size={64} />
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={2}>
            {firstLine.title}
            {otherLines.length > 0 &&
              ` and\u00a0${otherLines.length}\u00a0more`}
          </Text>
          {isArrivalCheckDue(order) ? (
            <Text variant="label" color="primary">
              Has it arrived?
            </Text>
          ) : (
            <Text color="textMuted">{describeProgress(order)}</Text>
          )}
        </View>
        <Icon name="chevron-right" size={22} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: 2},
});
