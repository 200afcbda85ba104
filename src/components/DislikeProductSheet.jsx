import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getErrorMessage,
  useClearProductFeedbackMutation,
  useDislikeProductMutation,
} from '../api';
import {spacing} from '../theme';
import {DISLIKE_REASON_LABELS} from '../utils/dislikeReasons';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {FieldError} from './FieldError';
import {ProductImage} from './ProductImage';
import {Text} from './Text';
import {useToast} from './Toast';

function ReasonPicker({product, reason, onChange}) {
  const options = Object.entries(DISLIKE_REASON_LABELS).filter(
    ([value]) => value !== 'brand' || product.brand,
  );
  return (
    <ChipGroup role="radiogroup" aria-label="Reason">
      {options.map(([value, label]) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          icon={value === reason ? 'check' : undefined}
          isSelected={value === reason}
          onPress={() => onChange(value === reason ? null : value)}
        />
      ))}
    </ChipGroup>
  );
}

/** "Not for me": hides `product`, with an optional reason, and offers Undo in a toast. */
export function DislikeProductSheet({product, isOpen, onClose, onDisliked}) {
  const [dislikeProduct, request] = useDislikeProductMutation();
  const [clearProductFeedback] = useClearProductFeedbackMutation();
  const [reason, setReason] = useState(null);
  const showToast = useToast();

  function closeSheet() {
    setReason(null);
    request.reset();
    onClose();
  }

  async function undoDislike() {
    const {error} = await clearProductFeedback({productId: product.id});
    showToast(
      error
        ? {
            message: getErrorMessage(error),
            actionLabel: 'Retry',
            onAction: undoDislike,
          }
        : {message: 'Undone. We may suggest it again.'},
    );
  }

  async function submitDislike() {
    const {error} = await dislikeProduct({
      productId: product.id,
      dislikeInput: {reason},
    });
    if (!error) {
      showToast({
        message: 'We won’t suggest that again.',
        actionLabel: 'Undo',
        onAction: undoDislike,
      });
      closeSheet();
      onDisliked?.();
    }
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={closeSheet} title="Not for you?">
      <View style={styles.product}>
        <ProductImage url={product.imageUrl} size={56} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {product.title}
          </Text>
          <Text color="textMuted">We won’t suggest this again.</Text>
        </View>
      </View>
      <Text variant="label">Tell us why, if you like</Text>
      <ReasonPicker product={product} reason={reason} onChange={setReason} />
      <FieldError message={request.error && getErrorMessage(request.error)} />
      <Button
        label="Hide this product"
        isLoading={request.isLoading}
        onPress={submitDislike}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  product: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  button: {marginTop: spacing.sm},
});
