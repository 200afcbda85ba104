import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Divider} from '../../components/Divider';
import {Icon} from '../../components/Icon';
import {ProductImage} from '../../components/ProductImage';
import {SplitRow} from '../../components/SplitRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

function OrderLine({line}) {
  const navigation = useNavigation();
  const quantityLabel = `${line.quantity} × ${formatPence(line.pricePence)}`;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ProductDetail', {productId: line.productId})
      }
      style={styles.line}>
      <ProductImage url={line.imageUrl} size={64} />
      <SplitRow
        style={styles.text}
        trailing={
          <Text variant="label">{formatPence(line.lineTotalPence)}</Text>
        }>
        <Text variant="label" numberOfLines={3}>
          {line.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {[line.variantLabel, quantityLabel].filter(Boolean).join(' · ')}
        </Text>
      </SplitRow>
    </Touchable>
  );
}

function OrderTotals({order}) {
  const {itemsPence, deliveryPence, adjustmentPence, totalPence} = order;
  return (
    <View style={styles.totals}>
      {order.lines.length > 1 && (
        <DetailRow label="Items" value={formatPence(itemsPence)} />
      )}
      <DetailRow
        label="Delivery"
        value={deliveryPence === 0 ? 'Free' : formatPence(deliveryPence)}
      />
      {adjustmentPence !== 0 && (
        <DetailRow
          label="Changed at the shop"
          value={formatPence(adjustmentPence)}
        />
      )}
      <DetailRow isTotal label="Total paid" value={formatPence(totalPence)} />
    </View>
  );
}

export function OrderLines({order}) {
  return (
    <>
      <Card>
        {order.lines.map(line => (
          <OrderLine key={line.offerId} line={line} />
        ))}
        <Divider />
        <OrderTotals order={order} />
      </Card>
      <View style={styles.note}>
        <Icon name="email-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {order.retailer.name} emails your receipt and delivery updates.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  totals: {gap: spacing.xs},
  note: {flexDirection: 'row', gap: spacing.sm},
});
