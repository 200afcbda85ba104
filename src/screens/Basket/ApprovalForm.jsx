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
import {radii, spacing} from '../../theme';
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
        title="Nothing left to check out"
        message="What’s in your basket isn’t available right now. Close this to see other shops."
      />
    );
  }
  return (
    <>
      <ApprovalSummary basket={basket} />
      <View style={styles.selections}>
        <DeliveryAddressRows
          deliveries={deliveries}
          onPress={onChangeAddress}
        />
        <PaymentMethodRow feePence={basket.feePence} onPress={openAddCard} />
      </View>
      <Banner icon="shield-check-outline" message={basket.terms.refundPolicy} />
      {/* Beside the button, since the top of a tall sheet can be scrolled out of view. */}
      {previousBasket && (
        <PriceChangeNotice previousBasket={previousBasket} basket={basket} />
      )}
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
  selections: {gap: spacing.xs, marginVertical: -spacing.xs},
  offlineNotice: {borderRadius: radii.control},
});
