import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';

export function HomeScreen() {
  return <Screen header={<TabHeader title="Home" />} />;
}
