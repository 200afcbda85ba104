import {StyleSheet} from 'react-native';

import {getErrorMessage, useRecordOrderDeliveryMutation} from '../../api';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Headline} from '../../components/Headline';
import {useToast} from '../../components/Toast';
import {useIsOffline} from '../../hooks/useIsOffline';
import {colors} from '../../theme';
import {formatWeekdayDate} from '../../utils/dates';
import {isArrivalCheckDue} from '../../utils/orders';

export function ArrivalPrompt({order, onArrived}) {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [recordOrderDelivery, {isLoading}] = useRecordOrderDeliveryMutation();

  async function postponeArrivalCheck() {
    const {data, error} = await recordOrderDelivery({
      orderId: order.id,
      orderDeliveryInput: {deliveredDate: null},
    });
    showToast({
      message: error
        ? getErrorMessage(error)
        : `We’ll ask again on ${formatWeekdayDate(data.arrivalCheckDate)}.`,
    });
  }

  if (!isArrivalCheckDue(order)) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="package-variant-closed-check"
        label="It’s arrived"
        isDisabled={isOffline}
        onPress={onArrived}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Headline
        variant="subheading"
        title="Has it arrived?"
        subtitle="Tell us, and we’ll track your return dates."
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label="Not yet"
          isLoading={isLoading}
          isDisabled={isOffline}
          onPress={postponeArrivalCheck}
        />
        <Button
          isCompact
          label="Yes, it has"
          isDisabled={isOffline}
          onPress={onArrived}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderColor: colors.primaryLight,
    backgroundColor: colors.primarySurface,
  },
});
