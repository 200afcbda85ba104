import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {RetailerAvatar} from '../../components/RetailerAvatar';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {FailedDetails} from './FailedDetails';
import {PaidDetails} from './PaidDetails';
import {PreparingDetails} from './PreparingDetails';
import {ReadyDetails} from './ReadyDetails';

const DISPLAY_BY_STATUS = {
  preparing: {
    badge: {label: 'Preparing', tone: 'warning'},
    Details: PreparingDetails,
  },
  ready: {badge: {label: 'Ready'}, Details: ReadyDetails},
  failed: {badge: {label: 'Failed', tone: 'error'}, Details: FailedDetails},
  paid: {
    badge: {label: 'Paid', tone: 'success', icon: 'check'},
    Details: PaidDetails,
  },
};

export function CheckoutCard({checkout, ...actions}) {
  const {retailer, itemCount, paidPence, subtotalPence} = checkout;
  const {badge, Details} = DISPLAY_BY_STATUS[checkout.status];
  return (
    <Card role="group" aria-label={`${retailer.name} checkout`}>
      <View accessible style={styles.header}>
        <RetailerAvatar name={retailer.name} />
        <View style={styles.title}>
          <Text variant="subheading" numberOfLines={2}>
            {retailer.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCount(itemCount, 'item')} ·{' '}
            {formatPence(paidPence ?? subtotalPence)}
          </Text>
        </View>
        <Badge {...badge} />
      </View>
      <Details checkout={checkout} {...actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
