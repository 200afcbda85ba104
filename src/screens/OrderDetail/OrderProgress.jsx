import {View} from 'react-native';

import {Text} from '../../components/Text';
import {TimelineItem} from '../../components/TimelineItem';
import {formatAddress} from '../../utils/addresses';
import {formatShortDate, getUkMoment} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {CLOSE_REASON_LABELS, formatExpectedDate} from '../../utils/orders';

function formatDestination({address}) {
  return `${address.recipientName}, ${formatAddress(address)}`;
}

function compareByDay(a, b) {
  return (
    getUkMoment(a.date).startOf('day') - getUkMoment(b.date).startOf('day')
  );
}

function listCompletedSteps(order) {
  const steps = [
    {
      date: order.placedAt,
      icon: 'check',
      title: 'Placed',
      detail: `You paid ${order.retailer.name} ${formatPence(order.totalPence)}`,
    },
    {
      date: order.deliveredDate,
      icon: 'package-variant-closed-check',
      title: 'Delivered',
      detail: formatDestination(order),
    },
    {
      date: order.problemReportedAt,
      icon: 'alert-circle-outline',
      title: 'Problem reported',
      detail: 'You asked us to take it up with the shop',
    },
    {
      date: order.problemResolvedAt,
      icon: 'flag-checkered',
      title: 'Claim ended',
      detail: 'The outcome is in Savings',
    },
    {
      date: order.closedAt,
      icon: 'archive-outline',
      title: 'Closed',
      detail: CLOSE_REASON_LABELS[order.closeReason],
    },
  ];
  return steps.filter(step => step.date).sort(compareByDay);
}

export function OrderProgress({order}) {
  const steps = listCompletedSteps(order);
  const latestStep = steps.at(-1);
  const isAwaitingDelivery = !order.deliveredDate && !order.closedAt;
  return (
    <View>
      {steps.map(step => (
        <TimelineItem
          key={step.title}
          icon={step.icon}
          tone={step === latestStep ? 'solid' : 'primary'}
          title={step.title}
          dateLabel={formatShortDate(step.date)}
          isLast={step === latestStep && !isAwaitingDelivery}>
          <Text color="textMuted">{step.detail}</Text>
        </TimelineItem>
      ))}
      {isAwaitingDelivery && (
        <TimelineItem
          icon="truck-outline"
          tone="neutral"
          title={formatExpectedDate(order)}
          isLast>
          <Text color="textMuted">{formatDestination(order)}</Text>
        </TimelineItem>
      )}
    </View>
  );
}
