import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {useCloseOrderMutation} from '../../api';
import {BottomSheet} from '../../components/BottomSheet';
import {OptionCard} from '../../components/OptionCard';
import {SubmitButton} from '../../components/SubmitButton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useSubmit} from '../../hooks/useSubmit';
import {spacing} from '../../theme';

const OPTIONS_BY_REASON = {
  kept: {icon: 'heart-outline', title: 'I’m keeping it'},
  returned: {icon: 'undo-variant', title: 'I sent it back'},
  cancelled: {icon: 'cancel', title: 'It was cancelled'},
  refunded: {icon: 'cash-refund', title: 'The shop refunded me'},
};

export function CloseOrderSheet({order, isOpen, onClose}) {
  const showToast = useToast();
  const [closeOrder] = useCloseOrderMutation();
  const form = useForm({values: {reason: order.allowedCloseReasons[0]}});
  const {field} = useController({control: form.control, name: 'reason'});
  const submission = useSubmit(form, async orderClosureInput => {
    await closeOrder({orderId: order.id, orderClosureInput}).unwrap();
    showToast({message: 'Order closed'});
    onClose();
  });
  return (
    <BottomSheet title="How did it end?" isOpen={isOpen} onClose={onClose}>
      <Text color="textMuted">
        Closing only tidies your list, and you can reopen it. To cancel or
        return something, tell {order.retailer.name} first.
      </Text>
      <View role="radiogroup" aria-label="Outcome" style={styles.options}>
        {order.allowedCloseReasons.map(reason => (
          <OptionCard
            key={reason}
            {...OPTIONS_BY_REASON[reason]}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      <SubmitButton label="Close order" submission={submission} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
