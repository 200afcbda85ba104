import {StyleSheet, View} from 'react-native';

import {DetailRow} from '../../components/DetailRow';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

export function BasketTotals({totals, totalLabel = 'Total', style}) {
  const {itemsPence, deliveryPence, feePercent, feePence, totalPence} = totals;
  return (
    <View style={[styles.totals, style]}>
      <DetailRow label="Items" value={formatPence(itemsPence)} />
      <DetailRow
        label="Delivery"
        value={deliveryPence > 0 ? formatPence(deliveryPence) : 'Free'}
      />
      <DetailRow
        label={`Tuppence fee (${feePercent}%)`}
        value={formatPence(feePence)}
      />
      <DetailRow isTotal label={totalLabel} value={formatPence(totalPence)} />
    </View>
  );
}

const styles = StyleSheet.create({totals: {gap: spacing.sm}});
