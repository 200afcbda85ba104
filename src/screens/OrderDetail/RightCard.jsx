import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {SplitRow} from '../../components/SplitRow';
import {Text} from '../../components/Text';
import {describeCountdown} from './rightsWording';

/** Renders nothing for a right that has no countdown. */
export function RightCard({right, startDate}) {
  const countdown = describeCountdown(right, startDate);
  if (!countdown) {
    return null;
  }

  const {title, detail, label, color, fraction} = countdown;
  return (
    <Card style={styles.card}>
      <SplitRow
        trailing={
          <Text variant="caption" weight="semiBold" color={color}>
            {label}
          </Text>
        }>
        <Text variant="label">{title}</Text>
      </SplitRow>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
      {fraction !== null && (
        <ProgressBar
          fraction={fraction}
          label={`${title}: time left`}
          color={color}
          style={styles.progress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2},
  progress: {marginTop: 6},
});
