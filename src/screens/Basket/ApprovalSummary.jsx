import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

const DESCRIPTION_BY_PREFILL = {
  items_and_address: 'Items and address filled in',
  items: 'Items filled in; you add your address',
  none: 'Links to each item; you add them and your address',
};

function AmountRow({label, description, amountPence}) {
  return (
    <View accessible>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{formatPence(amountPence)}</Text>
      </View>
      {description && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

export function ApprovalSummary({basket}) {
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="textMuted">
        You pay us now
      </Text>
      <AmountRow
        label={`Tuppence fee (${basket.feePercent}%)`}
        amountPence={basket.feePence}
      />
      <Divider style={styles.divider} />
      <Text variant="overline" color="textMuted">
        You pay each shop next
      </Text>
      {basket.groups
        .filter(group => group.isAvailable)
        .map(group => (
          <AmountRow
            key={group.retailer.id}
            label={group.retailer.name}
            description={DESCRIPTION_BY_PREFILL[group.prefill]}
            amountPence={group.subtotalPence}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  divider: {marginVertical: spacing.xs},
});
