import {StyleSheet, View} from 'react-native';

import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatWeekdayDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {ChargeChart} from './ChargeChart';

const RECURRING_ROW_COUNT = 3;

function describeContext(alert) {
  if (alert.kind === 'recurring') {
    return `That comes to ${formatPence(alert.yearlyPence)} a year.`;
  }
  const earlierCount = alert.chargeCount - alert.charges.length;
  return earlierCount > 0
    ? `And ${formatCount(earlierCount, 'earlier charge')}.`
    : null;
}

export function AlertEvidence({alert}) {
  if (alert.kind === 'rising') {
    return <ChargeChart alert={alert} />;
  }
  const charges =
    alert.kind === 'recurring'
      ? alert.charges.slice(-RECURRING_ROW_COUNT)
      : alert.charges;
  const context = describeContext(alert);
  return (
    <View style={styles.rows}>
      {alert.cancellationDate && (
        <DetailRow
          label={formatWeekdayDate(alert.cancellationDate)}
          value="Cancelled"
        />
      )}
      {charges.map(charge => (
        <DetailRow
          key={charge.id}
          label={formatWeekdayDate(charge.date)}
          value={formatPence(charge.amountPence)}
        />
      ))}
      {context && <Text>{context}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.xs},
});
