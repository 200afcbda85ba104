import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {OfflineNotice} from '../../components/OfflineNotice';
import {PaymentMethodRow} from '../../components/PaymentMethodRow';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePaymentMethod} from '../../hooks/usePaymentMethod';
import {radii} from '../../theme';
import {formatPence} from '../../utils/money';
import {ApprovalSummary} from './ApprovalSummary';
import {DeliveryAddressRows} from './DeliveryAddressRows';
import {PriceChangeNotice} from './PriceChangeNotice';

export function ApprovalForm({basket, deliveries, approval, onChangeAddress}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {needsPaymentMethod} = usePaymentMethod();
  const {previousBasket} = approval;
  const openAddCard = () => navigation.navigate('AddCard');

  if (deliveries.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title="Nothing in your basket is available now"
        message="You haven’t been charged. Close this to see other shops."
      />
    );
  }
  return (
    <>
      {previousBasket && (
        <PriceChangeNotice previousBasket={previousBasket} basket={basket} />
      )}
      <ApprovalSummary basket={basket} />
      <View>
        <DeliveryAddressRows
          deliveries={deliveries}
          onPress={onChangeAddress}
        />
        <PaymentMethodRow feePence={basket.feePence} onPress={openAddCard} />
      </View>
      <Banner icon="shield-check-outline" message={basket.terms.refundPolicy} />
      <OfflineNotice
        message="You’re offline. Reconnect to approve."
        style={styles.offlineNotice}
      />
      <FieldError message={approval.errorMessage} />
      <Button
        label={
          needsPaymentMethod
            ? 'Add a card to continue'
            : `Approve and pay ${formatPence(basket.feePence)} fee`
        }
        isLoading={approval.isApproving}
        isDisabled={isOffline}
        onPress={needsPaymentMethod ? openAddCard : approval.approveBasket}
      />
      <Text variant="caption" color="textMuted" align="center">
        {basket.terms.startRequest}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  offlineNotice: {borderRadius: radii.control},
});
