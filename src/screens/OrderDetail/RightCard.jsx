import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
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
      <View style={styles.titleRow}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" weight="semiBold" color={color}>
          {label}
        </Text>
      </View>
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
  titleRow: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  title: {flex: 1},
  progress: {marginTop: 6},
});
