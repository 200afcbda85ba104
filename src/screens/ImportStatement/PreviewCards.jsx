import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatShortDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {formatStatementPeriod} from '../../utils/statements';
import {formatCount} from '../../utils/text';

export function SummaryCard({preview, fileName, onChangeFile}) {
  const omissions = [
    preview.pendingRowCount > 0 && `${preview.pendingRowCount} pending`,
    preview.foreignRowCount > 0 && `${preview.foreignRowCount} not in pounds`,
  ].filter(Boolean);
  return (
    <Card style={styles.summary}>
      <ListRow
        icon="file-table-outline"
        title={fileName}
        subtitle={formatCount(preview.transactionCount, 'transaction')}
        trailing={
          <Button variant="link" label="Change" onPress={onChangeFile} />
        }
      />
      <Divider />
      <DetailRow
        label="Dates"
        value={formatStatementPeriod(preview)}
        valueWeight="semiBold"
      />
      <DetailRow
        label="Money out"
        value={formatPence(preview.moneyOutPence)}
        valueWeight="semiBold"
      />
      <DetailRow
        label="Money in"
        value={formatPence(preview.moneyInPence)}
        valueWeight="semiBold"
      />
      {omissions.length > 0 && (
        <DetailRow label="Left out" value={omissions.join(', ')} />
      )}
    </Card>
  );
}

function TransactionRow({row: {merchant, date, amountPence}}) {
  const isMoneyIn = amountPence < 0;
  return (
    <View accessible style={styles.row}>
      <View style={styles.merchant}>
        <Text weight="medium" numberOfLines={1}>
          {merchant || 'No description'}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatShortDate(date)}
        </Text>
      </View>
      <Text weight="semiBold" color={isMoneyIn ? 'success' : 'text'}>
        {isMoneyIn ? '+' : '−'}
        {formatPence(Math.abs(amountPence))}
      </Text>
    </View>
  );
}

export function LatestRowsCard({rows}) {
  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        Latest transactions
      </Text>
      {rows.map((row, index) => (
        <TransactionRow key={index} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingTop: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  merchant: {flex: 1},
});
