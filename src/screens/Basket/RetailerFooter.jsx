import {StyleSheet, View} from 'react-native';

import {Divider} from '../../components/Divider';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatWeekdayDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';

function DeliveryRow({group}) {
  const isFree = group.deliveryPence === 0;
  return (
    <View accessible style={styles.row}>
      <Icon name="truck-outline" size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.fill}>
        Usually by {formatWeekdayDate(group.arrivalDate)}
      </Text>
      <Text
        variant="caption"
        weight="semiBold"
        color={isFree ? 'success' : 'text'}>
        {isFree ? 'Free' : formatPence(group.deliveryPence)} delivery
      </Text>
    </View>
  );
}

export function RetailerFooter({group}) {
  const {freeDelivery} = group;
  return (
    <View>
      {group.isAvailable && <DeliveryRow group={group} />}
      {freeDelivery && (
        <View style={styles.row}>
          <ProgressBar
            label={`Free delivery at ${group.retailer.name}`}
            fraction={group.itemsPence / freeDelivery.thresholdPence}
            style={styles.fill}
          />
          <Text variant="caption" color="textMuted" style={styles.remaining}>
            {formatPence(freeDelivery.remainingPence)} from free delivery
          </Text>
        </View>
      )}
      <Divider isThick style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
  },
  fill: {flex: 1},
  remaining: {flexShrink: 1},
  divider: {marginTop: spacing.md},
});
