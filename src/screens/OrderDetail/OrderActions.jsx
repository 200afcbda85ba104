import {StyleSheet, View} from 'react-native';

import {getErrorMessage, useReopenOrderMutation} from '../../api';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {ListRow} from '../../components/ListRow';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';

function ReopenButton({orderId}) {
  const isOffline = useIsOffline();
  const [reopenOrder, {error, isLoading}] = useReopenOrderMutation();
  return (
    <View style={styles.reopen}>
      <Button
        variant="secondary"
        label="Reopen this order"
        isLoading={isLoading}
        isDisabled={isOffline}
        onPress={() => reopenOrder({orderId})}
      />
      <FieldError message={error && getErrorMessage(error)} />
    </View>
  );
}

export function OrderActions({order, onOpenSheet}) {
  return (
    <View style={styles.section}>
      <ListRow
        icon="pencil-outline"
        title="Edit order number or amount"
        onPress={() => onOpenSheet('edit')}
      />
      {['delivered', 'problem'].includes(order.status) && (
        <ListRow
          icon="calendar-outline"
          title={order.deliveredDate ? 'Change delivery date' : 'It’s arrived'}
          onPress={() => onOpenSheet('delivery')}
        />
      )}
      {order.allowedCloseReasons.length > 0 && (
        <ListRow
          icon="archive-outline"
          title="Close this order"
          onPress={() => onOpenSheet('close')}
        />
      )}
      {order.status === 'closed' && <ReopenButton orderId={order.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  reopen: {gap: spacing.sm, marginTop: spacing.sm},
});
