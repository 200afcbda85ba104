import {StyleSheet, View} from 'react-native';

import {useBasketMoves} from '../hooks/useBasketMoves';
import {useIsOffline} from '../hooks/useIsOffline';
import {spacing} from '../theme';
import {formatWeekdayDate} from '../utils/dates';
import {formatPence} from '../utils/money';
import {Button} from './Button';
import {Text} from './Text';

/** Moves basket items to the next-best retailers. */
export function AlternativeButton({alternative, onMoved}) {
  const {retailerNames, totalPence, arrivalDate, moves} = alternative;
  const {applyMoves, isMoving} = useBasketMoves();
  const isOffline = useIsOffline();
  const destination =
    retailerNames.length === 1 ? retailerNames[0] : 'other shops';

  async function handlePress() {
    if (await applyMoves(moves)) {
      onMoved?.();
    }
  }

  return (
    <View style={styles.alternative}>
      <Button
        variant="secondary"
        isCompact
        label={`Switch to ${destination} for ${formatPence(totalPence)}`}
        isLoading={isMoving}
        isDisabled={isOffline}
        onPress={handlePress}
      />
      <Text variant="caption" color="textMuted" align="center">
        {alternative.isPartial && 'Only some of these are sold elsewhere. '}
        With delivery and our fee. Usually by {formatWeekdayDate(arrivalDate)}.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({alternative: {gap: spacing.sm}});
