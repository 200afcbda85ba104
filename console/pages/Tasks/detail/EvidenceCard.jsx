import {formatShortDate} from '../../../../src/utils/dates';
import {formatPence} from '../../../../src/utils/money';
import {formatTaskCost} from '../../../../src/utils/tasks';
import {Card} from '../../../components/Card';
import {DetailList} from '../../../components/DetailList';
import {KIND_LABELS} from '../labels';
import {Attachment} from './Attachment';
import styles from './EvidenceCard.module.css';

function formatOptionalDate(value) {
  return value && formatShortDate(value);
}

function getOrderDetails(order) {
  const deadlineDate = order.rights.find(
    ({kind}) => kind === 'short_term_rejection',
  )?.deadlineDate;
  return {
    Items: order.lines
      .map(({quantity, title}) => `${quantity} × ${title}`)
      .join(', '),
    'Order total': formatPence(order.totalPence),
    Ordered: formatShortDate(order.placedAt),
    Delivered: formatOptionalDate(order.deliveredDate) ?? 'Not yet',
    'Right to reject': deadlineDate && `until ${formatShortDate(deadlineDate)}`,
  };
}

function getAccountDetails(task) {
  return {
    Plan: task.planName,
    Pays: task.costPence && formatTaskCost(task),
    'Contract end': formatOptionalDate(task.contractEndDate),
    'Happened on': formatOptionalDate(task.incidentDate),
    'Cancelled on': formatOptionalDate(task.cancellationDate),
  };
}

export function EvidenceCard({task}) {
  return (
    <Card title="Evidence">
      {task.attachments.length > 0 ? (
        <ul className={styles.attachments}>
          {task.attachments.map(upload => (
            <Attachment key={upload.id} upload={upload} />
          ))}
        </ul>
      ) : (
        <small>No files attached.</small>
      )}
      {task.description && (
        <q className={styles.description}>{task.description}</q>
      )}
      <DetailList
        valuesByLabel={{
          'Asked for': task.type === 'dispute' && KIND_LABELS[task.remedy],
          ...(task.order
            ? getOrderDetails(task.order)
            : getAccountDetails(task)),
        }}
      />
    </Card>
  );
}
