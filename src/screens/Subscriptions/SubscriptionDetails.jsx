import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {spacing} from '../../theme';
import {formatLongDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {AlertTaskBanner} from '../Alerts/AlertTaskBanner';
import {ChargeChart} from '../Alerts/ChargeChart';

const LABELS_BY_TASK_TYPE = {
  bill: 'Lower this bill',
  cancellation: 'Cancel it for me',
};

export function SubscriptionDetails({subscription, onStartTask, onOpenTask}) {
  const {task, prefill, nextExpectedDate} = subscription;
  const otherType = prefill.type === 'bill' ? 'cancellation' : 'bill';
  return (
    <>
      <ChargeChart alert={subscription} />
      <View style={styles.rows}>
        <DetailRow
          label="Latest payment"
          value={formatPence(subscription.amountPence)}
        />
        <DetailRow
          label="Over a year"
          value={formatPence(subscription.yearlyPence)}
        />
        {nextExpectedDate && (
          <DetailRow
            label="Next expected"
            value={formatLongDate(nextExpectedDate)}
          />
        )}
        <DetailRow label="Paid from" value={subscription.accountName} />
      </View>
      {task ? (
        <AlertTaskBanner task={task} onPress={() => onOpenTask(task)} />
      ) : (
        [prefill.type, otherType].map(type => (
          <Button
            key={type}
            variant={type === prefill.type ? 'primary' : 'secondary'}
            label={LABELS_BY_TASK_TYPE[type]}
            onPress={() => onStartTask({type, prefill})}
          />
        ))
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.sm},
});
