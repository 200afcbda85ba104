import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';

export function BasketScreen() {
  return <Screen header={<TabHeader title="Basket" />} />;
}
