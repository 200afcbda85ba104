import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {Headline} from '../../components/Headline';
import {Icon} from '../../components/Icon';
import {spacing} from '../../theme';
import {formatLongDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {formatSavingPeriod} from '../../utils/tasks';
import {ContestSheet} from './ContestSheet';
import {PanelInset, StatusPanel} from './StatusPanel';

function describeFee({feePence, outcome}) {
  if (!feePence) {
    return 'None';
  }
  return formatPence(feePence) + (outcome.isFeeRefunded ? ', refunded' : '');
}

export function OutcomeCard({task}) {
  const [isContesting, setIsContesting] = useState(false);
  const {title, summary, yearlySavingPence} = task.outcome;
  return (
    <StatusPanel
      tone="success"
      label={task.progress.statusLabel}
      note={formatLongDate(task.closedAt)}>
      <Headline
        variant="titleSmall"
        title={title}
        subtitle={summary}
        action={<Icon name="check-decagram" size={48} color="success" />}
      />
      <PanelInset>
        {yearlySavingPence > 0 && (
          <DetailRow
            label="You save"
            value={`${formatPence(yearlySavingPence)} ${formatSavingPeriod(task.outcome)}`}
            valueWeight="bold"
          />
        )}
        <DetailRow label="Our one-off fee" value={describeFee(task)} />
      </PanelInset>
      <Button
        variant="link"
        label="This didn’t happen"
        onPress={() => setIsContesting(true)}
        style={styles.contest}
      />
      <ContestSheet
        task={task}
        isOpen={isContesting}
        onClose={() => setIsContesting(false)}
      />
    </StatusPanel>
  );
}

const styles = StyleSheet.create({
  contest: {marginVertical: -spacing.sm},
});
