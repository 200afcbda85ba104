import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {RetailerHeading} from '../../components/RetailerHeading';
import {Text} from '../../components/Text';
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
      <RetailerHeading name={retailer.name} trailing={<Badge {...badge} />}>
        <Text variant="caption" color="textMuted">
          {formatCount(itemCount, 'item')} ·{' '}
          {formatPence(paidPence ?? subtotalPence)}
        </Text>
      </RetailerHeading>
      <Details checkout={checkout} {...actions} />
    </Card>
  );
}
