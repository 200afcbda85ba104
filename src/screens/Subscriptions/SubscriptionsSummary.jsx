import {useNavigation} from '@react-navigation/native';

import {useListSubscriptionsQuery} from '../../api';
import {Banner} from '../../components/Banner';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';

function describeSubscriptions(data) {
  if (!data?.subscriptions.length) {
    return {
      title: 'Your regular payments',
      message: 'See what you pay every month',
    };
  }
  return {
    title: formatCount(data.subscriptions.length, 'regular payment'),
    message: `${formatPence(data.monthlyTotalPence)} a month, ${formatPence(data.yearlyTotalPence)} a year`,
  };
}

export function SubscriptionsSummary() {
  const navigation = useNavigation();
  const {data} = useListSubscriptionsQuery();
  return (
    <Banner
      icon="calendar-sync-outline"
      onPress={() => navigation.navigate('Subscriptions')}
      {...describeSubscriptions(data)}
    />
  );
}
