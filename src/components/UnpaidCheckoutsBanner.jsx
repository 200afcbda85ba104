import {useNavigation} from '@react-navigation/native';

import {useListCheckoutsPagesQuery} from '../api';
import {formatCount} from '../utils/text';
import {Banner} from './Banner';

/** Links to the checkout list. Renders nothing unless a checkout is unpaid. */
export function UnpaidCheckoutsBanner({style}) {
  const navigation = useNavigation();
  const unpaidCount = useListCheckoutsPagesQuery({}).data?.pages[0].unpaidCount;
  if (!unpaidCount) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      title={`${formatCount(unpaidCount, 'checkout')} left to pay`}
      message="Pick up where you left off"
      onPress={() => navigation.navigate('Checkouts')}
      style={style}
    />
  );
}
