import {useState} from 'react';

import {getErrorMessage, useRecordOrderDeliveryMutation} from '../../api';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Calendar} from '../../components/Calendar';
import {FieldError} from '../../components/FieldError';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../device/DeviceContext';
import {formatIsoDate, formatWeekdayDate} from '../../utils/dates';

/** Today is not the default for a late answer, because that would overstate the deadlines. */
function getDefaultDate({deliveredDate, expectedDate}, today) {
  return deliveredDate ?? (expectedDate < today ? expectedDate : today);
}

export function DeliveryDateSheet({order, isOpen, onClose}) {
  const {haptics} = useDevice();
  const showToast = useToast();
  const [selectedDate, setSelectedDate] = useState(null);
  const [recordOrderDelivery, {error, isLoading}] =
    useRecordOrderDeliveryMutation();
  const today = formatIsoDate();
  const date = selectedDate ?? getDefaultDate(order, today);

  async function saveDate(deliveredDate) {
    const result = await recordOrderDelivery({
      orderId: order.id,
      orderDeliveryInput: {deliveredDate},
    });
    if (!result.error) {
      haptics.playLightImpact();
      showToast({
        message: deliveredDate
          ? 'Delivery date saved'
          : 'Marked as not arrived',
      });
      onClose();
    }
  }

  return (
    <BottomSheet title="When did it arrive?" isOpen={isOpen} onClose={onClose}>
      <Text color="textMuted">
        If it came in parts, pick the day the last one arrived.
      </Text>
      <Calendar
        value={date}
        minDate={formatIsoDate(order.placedAt)}
        maxDate={today}
        onChange={setSelectedDate}
      />
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label={
          date === today
            ? 'It arrived today'
            : `It arrived on ${formatWeekdayDate(date)}`
        }
        isLoading={isLoading}
        onPress={() => saveDate(date)}
      />
      {order.deliveredDate && (
        <Button
          variant="link"
          label="It hasn’t arrived"
          isDisabled={isLoading}
          onPress={() => saveDate(null)}
        />
      )}
    </BottomSheet>
  );
}
