import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';

export function OrdersScreen() {
  return <Screen header={<TabHeader title="Orders" />} />;
}
