import {StyleSheet, View} from 'react-native';

import {shoppingErrorMessages} from '../../api/errorMessages/shopping';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {colors, radii, spacing} from '../../theme';

export function QuantityStepper({
  title,
  quantity,
  maxQuantity,
  isDisabled,
  onChange,
  onRemove,
}) {
  const showToast = useToast();
  const buttonProps = {size: 18, isDisabled, style: styles.button};

  function increaseQuantity() {
    if (quantity < maxQuantity) {
      onChange(quantity + 1);
    } else {
      showToast({message: shoppingErrorMessages.quantity_limit});
    }
  }

  return (
    <View style={styles.stepper}>
      {quantity === 1 ? (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${title}`}
          onPress={onRemove}
          {...buttonProps}
        />
      ) : (
        <IconButton
          icon="minus"
          label={`One fewer ${title}`}
          onPress={() => onChange(quantity - 1)}
          {...buttonProps}
        />
      )}
      <Text
        aria-label={`Quantity ${quantity}`}
        aria-live="polite"
        variant="label"
        align="center"
        style={styles.quantity}>
        {quantity}
      </Text>
      <IconButton
        icon="plus"
        label={`One more ${title}`}
        onPress={increaseQuantity}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  // The touch target extends beyond the outline.
  button: {marginVertical: -spacing.xs},
  quantity: {minWidth: 20},
});
