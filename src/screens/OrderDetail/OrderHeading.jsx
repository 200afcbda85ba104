import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {OrderStatusBadge} from '../../components/OrderStatusBadge';
import {RetailerAvatar} from '../../components/RetailerAvatar';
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
      aria-label={`Copy order number ${orderNumber}`}
      hitSlop={spacing.md}
      onPress={copyOrderNumber}
      style={styles.orderNumber}>
      <Text color="textMuted" numberOfLines={1} style={styles.orderNumberText}>
        Order {orderNumber}
      </Text>
      <Icon name="content-copy" size={14} color="textMuted" />
    </Touchable>
  );
}

export function OrderHeading({order}) {
  return (
    <View style={styles.heading}>
      <RetailerAvatar name={order.retailer.name} size={48} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {order.retailer.name}
        </Text>
        {order.orderNumber && <OrderNumber orderNumber={order.orderNumber} />}
      </View>
      <OrderStatusBadge status={order.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  orderNumber: {flexDirection: 'row', alignItems: 'center', gap: 6},
  orderNumberText: {flexShrink: 1},
});
