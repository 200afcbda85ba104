import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {PaymentMethodRow} from '../../components/PaymentMethodRow';
import {spacing} from '../../theme';
import {ApprovalSummary} from './ApprovalSummary';
import {DeliveryAddressRows} from './DeliveryAddressRows';
import {PriceChangeNotice} from './PriceChangeNotice';

export function ApprovalForm({
  basket,
  previousBasket,
  deliveries,
  onChangeAddress,
}) {
  const navigation = useNavigation();

  if (deliveries.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title="Nothing left to check out"
        message="What’s in your basket isn’t available right now. Close this to see other shops."
      />
    );
  }
  return (
    <>
      {previousBasket && (
        <PriceChangeNotice previousBasket={previousBasket} basket={basket} />
      )}
      <ApprovalSummary basket={basket} />
      <View style={styles.selections}>
        <DeliveryAddressRows
          deliveries={deliveries}
          onPress={onChangeAddress}
        />
        <PaymentMethodRow
          feePence={basket.feePence}
          onPress={() => navigation.navigate('AddCard')}
        />
      </View>
      <Banner icon="shield-check-outline" message={basket.terms.refundPolicy} />
    </>
  );
}

const styles = StyleSheet.create({
  selections: {gap: spacing.xs, marginVertical: -spacing.xs},
});
