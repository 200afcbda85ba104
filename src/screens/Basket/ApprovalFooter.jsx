import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {FieldError} from '../../components/FieldError';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePaymentMethod} from '../../hooks/usePaymentMethod';
import {radii} from '../../theme';
import {formatPence} from '../../utils/money';

/** The total, the terms that approval accepts, and then the button, which states the fee. */
export function ApprovalFooter({basket, approval}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {needsPaymentMethod} = usePaymentMethod();
  const {previousBasket} = approval;
  return (
    <>
      <DetailRow
        isTotal
        label={previousBasket ? 'New total' : 'Total'}
        value={formatPence(basket.totalPence)}
      />
      {/* The full notice is at the top of the sheet, which can be scrolled out of view. */}
      {previousBasket && (
        <Text variant="caption" weight="semiBold" color="warning">
          It was {formatPence(previousBasket.totalPence)}. See what changed
          above.
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {basket.terms.startRequest}
      </Text>
      <OfflineNotice
        message="You’re offline. Reconnect to approve."
        style={styles.offlineNotice}
      />
      <FieldError message={approval.errorMessage} />
      {needsPaymentMethod ? (
        <Button
          label="Add a card to continue"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddCard')}
        />
      ) : (
        <Button
          label={`Approve and pay ${formatPence(basket.feePence)} fee`}
          isLoading={approval.isApproving}
          isDisabled={isOffline}
          onPress={approval.approveBasket}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offlineNotice: {borderRadius: radii.control},
});
