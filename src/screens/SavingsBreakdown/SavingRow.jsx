import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {SectorTile} from '../../components/SectorTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme';
import {formatShortDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';

function describeSaving({kind, startDate, monthCount}) {
  if (kind === 'refund') {
    return `Refunded on ${formatShortDate(startDate)}`;
  }
  const label = kind === 'cancellation' ? 'Cancelled' : 'Lower price';
  return monthCount > 0
    ? `${label} · ${formatCount(monthCount, 'month')}`
    : `${label} from ${formatShortDate(startDate)}`;
}

function describeAmounts({monthCount, monthlyPence, savedPence, feePence}) {
  const fee = `our ${formatPence(feePence)} fee`;
  if (monthCount === 0 && monthlyPence > 0 && savedPence === 0) {
    const monthlySaving = `Saves ${formatPence(monthlyPence)} a month`;
    return feePence > 0
      ? `${monthlySaving}. Only ${fee} counts so far.`
      : monthlySaving;
  }
  return `${formatPence(savedPence)}, ${feePence > 0 ? `less ${fee}` : 'with no fee'}`;
}

export function SavingRow({saving}) {
  const navigation = useNavigation();
  const {taskId, provider, netPence} = saving;
  return (
    <Touchable
      onPress={() => navigation.navigate('TaskDetail', {taskId})}
      style={styles.row}>
      <SectorTile sector={provider.sector} />
      <View style={styles.text}>
        <Text variant="subheading">{provider.name}</Text>
        <Text color="textMuted">{describeSaving(saving)}</Text>
        <Text variant="caption" color="textMuted">
          {describeAmounts(saving)}
        </Text>
      </View>
      <Text variant="subheading" color={netPence > 0 ? 'success' : 'textMuted'}>
        {formatPence(netPence)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  text: {flex: 1},
});
