import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {formatLongDate} from '../utils/dates';
import {formatAllowance} from '../utils/deals';
import {formatPence} from '../utils/money';
import {DISPUTE_REASONS, formatTaskCost} from '../utils/tasks';
import {AttachmentRow} from './AttachmentRow';
import {Card} from './Card';
import {DetailRow} from './DetailRow';
import {Divider} from './Divider';
import {Headline} from './Headline';
import {Text} from './Text';

/** Returns `[label, value]` for each detail that the task has. */
function listFacts(task) {
  const reason = DISPUTE_REASONS[task.disputeReason];
  const formatDate = date => date && formatLongDate(date);
  return [
    ['Company', task.provider?.name],
    ['Plan', task.planName],
    [task.speedMbps ? 'Speed' : 'Allowance', formatAllowance(task)],
    ['Cost', task.costPence && formatTaskCost(task)],
    ['Problem', reason?.label],
    [
      'Claim',
      task.remedy === 'replacement'
        ? 'A replacement'
        : task.claimedPence && formatPence(task.claimedPence),
    ],
    [reason?.isAboutGoods ? 'Order number' : 'Account', task.accountNumber],
    ['Contract end', formatDate(task.contractEndDate)],
    ['Date you cancelled', formatDate(task.cancellationDate)],
    [reason?.dateLabel ?? 'Date', formatDate(task.incidentDate)],
    ['Our reference', task.approvedAt && task.reference],
  ].filter(([, value]) => value);
}

/** What the user told us about a task. `action` is a control beside the heading. */
export function TaskFacts({task, action}) {
  return (
    <View>
      <Headline
        variant="heading"
        title="Details"
        action={action}
        style={styles.headline}
      />
      <Card style={styles.card}>
        {listFacts(task).map(([label, value]) => (
          <DetailRow
            key={label}
            label={label}
            value={value}
            valueWeight="semiBold"
          />
        ))}
        {task.description !== '' && (
          <>
            <Divider style={styles.divider} />
            <Text>{task.description}</Text>
          </>
        )}
        {task.attachments.length > 0 && <Divider style={styles.divider} />}
        {task.attachments.map(upload => (
          <AttachmentRow key={upload.id} upload={upload} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {minHeight: sizes.touchTarget},
  card: {gap: spacing.sm},
  divider: {marginVertical: spacing.xs},
});
