import {StyleSheet} from 'react-native';

import {Icon} from '../../components/Icon';
import {OrderStatusBadge} from '../../components/OrderStatusBadge';
import {RetailerHeading} from '../../components/RetailerHeading';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {useDevice} from '../../device/DeviceContext';
import {spacing} from '../../theme';

function OrderNumber({orderNumber}) {
  const {clipboard} = useDevice();
  const showToast = useToast();

  function copyOrderNumber() {
    clipboard.copyText(orderNumber);
    showToast({message: 'Order number copied'});
  }

  return (
    <Touchable
      aria-label={`Copy order ${orderNumber}`}
      hitSlop={spacing.md}
      onPress={copyOrderNumber}
      style={styles.orderNumber}>
      <Text color="textMuted" style={styles.orderNumberText}>
        Order {orderNumber}
      </Text>
      <Icon name="content-copy" size={14} color="textMuted" />
    </Touchable>
  );
}

export function OrderHeading({order}) {
  return (
    <RetailerHeading
      name={order.retailer.name}
      variant="heading"
      avatarSize={48}
      trailing={<OrderStatusBadge status={order.status} />}>
      {order.orderNumber && <OrderNumber orderNumber={order.orderNumber} />}
    </RetailerHeading>
  );
}

const styles = StyleSheet.create({
  orderNumber: {flexDirection: 'row', alignItems: 'center', gap: 6},
  orderNumberText: {flexShrink: 1},
});
