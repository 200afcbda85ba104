import {formatLongDate, getUkMoment} from '../../utils/dates';
import {formatCount} from '../../utils/text';

const URGENT_DAY_COUNT = 3;

/** A right with `countdown` gets a card while it has a deadline. */
export const WORDING_BY_RIGHT_KIND = {
  timely_delivery: {
    title: 'Delivery in good time',
    explanation:
      'The shop must deliver by the date you agreed, or within 30 days if you agreed none. If it’s late, give it a final date, and cancel for a refund if that’s missed. If the first date was essential, you can cancel at once.',
    countdown: {
      formatRunning: date => `By ${date}, unless you agreed another date`,
      formatEnded: date =>
        `Due by ${date}. Set a final date, then cancel if it’s missed`,
      endedLabel: 'Overdue',
    },
  },
  transit_risk: {
    title: 'Lost or damaged on the way',
    explanation:
      'Until it’s in your hands, it’s the shop’s risk. You don’t have to chase the courier.',
  },
  cancellation: {
    title: 'Change your mind',
    explanation:
      'You can cancel until 14 days after the last item arrives, and get back the price and basic delivery. That doesn’t cover personalised or perishable things, or hygiene items once unsealed.',
    countdown: {
      formatRunning: date => `Cancel by ${date}, no reason needed`,
      formatEnded: date => `The last day was ${date}`,
      endedLabel: 'Ended',
    },
  },
  short_term_rejection: {
    title: 'Full refund if it’s faulty',
    explanation:
      'If it’s faulty, unfit for its purpose or not as described, you can reject an item for 30 days after that item arrives. The shop must refund you within 14 days of agreeing.',
    countdown: {
      formatRunning: date => `Reject it by ${date}`,
      formatEnded: date => `The last day was ${date}`,
      endedLabel: 'Ended',
    },
  },
  repair_or_replacement: {
    title: 'Repair or replacement',
    explanation:
      'You can ask for a faulty item to be repaired or replaced. For six months, a fault is taken to have been there from the start. After that, you need to show it was.',
  },
  final_rejection: {
    title: 'If that doesn’t fix it',
    explanation:
      'When a repair or replacement fails, you can ask for money off or reject the item.',
  },
  extra_charge_refund: {
    title: 'Charges you didn’t agree to',
    explanation:
      'The shop must repay any extra that you didn’t expressly agree to.',
  },
};

function countDaysUntil(deadlineDate, start) {
  return getUkMoment(deadlineDate).diff(
    getUkMoment(start).startOf('day'),
    'days',
  );
}

/** Returns what a right's card shows today, or null if it has no countdown. */
export function describeCountdown({kind, deadlineDate}, startDate) {
  const {title, countdown} = WORDING_BY_RIGHT_KIND[kind];
  if (!countdown || !deadlineDate) {
    return null;
  }

  const date = formatLongDate(deadlineDate);
  const remainingDayCount = countDaysUntil(deadlineDate, Date.now());
  if (remainingDayCount < 0) {
    return {
      title,
      detail: countdown.formatEnded(date),
      label: countdown.endedLabel,
      color: 'textMuted',
      fraction: null,
    };
  }
  return {
    title,
    detail: countdown.formatRunning(date),
    label:
      remainingDayCount === 0
        ? 'Last day'
        : `${formatCount(remainingDayCount, 'day')} left`,
    color: remainingDayCount <= URGENT_DAY_COUNT ? 'accent' : 'primary',
    fraction:
      (remainingDayCount + 1) / (countDaysUntil(deadlineDate, startDate) + 1),
  };
}
