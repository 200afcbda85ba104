import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {StepIndicator} from '../../components/StepIndicator';
import {Text} from '../../components/Text';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {colors, radii, spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {formatSavingPeriod} from '../../utils/tasks';

/** The words before and after an offer's amount. */
const OFFER_PHRASES = {
  lower_price: ['They’ve offered', 'a month'],
  refund: ['They’ve offered', 'back'],
  voucher: ['They’ve offered a', 'voucher'],
  exit_fee: ['They want', 'to cancel'],
};

function DecisionSummary({decision: {offer, title}}) {
  const [prefix, suffix] = OFFER_PHRASES[offer?.kind] ?? [];
  if (!prefix) {
    return title;
  }
  return (
    <Text>
      {prefix} <Text weight="bold">{formatPence(offer.amountPence)}</Text>{' '}
      {suffix}
    </Text>
  );
}

function ReviewPrompt({children}) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.prompt}>
      <Text style={styles.promptText}>{children}</Text>
      {!hasLargeText && <Text variant="label">Review</Text>}
      <Icon name="chevron-right" />
    </View>
  );
}

function formatTaskFee({feePence, outcome}) {
  if (!feePence) {
    return 'No fee';
  }
  const fee = formatPence(feePence);
  return outcome.isFeeRefunded ? `${fee} fee refunded` : `One-off fee ${fee}`;
}

function OutcomeSummary({task}) {
  const {title, yearlySavingPence} = task.outcome;
  return (
    <View style={styles.outcome}>
      <Text variant="label" color="success">
        {yearlySavingPence > 0
          ? `${formatPence(yearlySavingPence)} less ${formatSavingPeriod(task.outcome)}`
          : title}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatTaskFee(task)}
      </Text>
    </View>
  );
}

export function TaskCardFooter({task}) {
  const {status, decision, outcome, progress} = task;
  if (decision) {
    return (
      <ReviewPrompt>
        <DecisionSummary decision={decision} />
      </ReviewPrompt>
    );
  }
  if (status === 'awaiting_approval') {
    return <ReviewPrompt>Your email is ready to go</ReviewPrompt>;
  }
  if (outcome && !outcome.isContested) {
    return <OutcomeSummary task={task} />;
  }
  return (
    <>
      {status === 'in_progress' && (
        <StepIndicator
          currentStep={progress.completedStepCount}
          stepCount={progress.stepCount}
        />
      )}
      <Text variant="caption" color="textMuted">
        {progress.nextStep}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.warningSurface,
  },
  promptText: {flex: 1, marginRight: spacing.sm},
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
