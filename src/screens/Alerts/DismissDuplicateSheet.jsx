import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';

export function DismissDuplicateSheet({isOpen, merchant, onDismiss, onClose}) {
  function chooseScope(ignoresMerchant) {
    onClose();
    onDismiss({ignoresMerchant});
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Meant to pay twice?">
      <Text variant="bodyLarge" color="textMuted">
        If you often pay {merchant} the same amount within a few days, we can
        stop asking. We’ll still tell you about price rises.
      </Text>
      <Button label="Dismiss this one" onPress={() => chooseScope(false)} />
      <Button
        variant="secondary"
        label="Always ignore their repeats"
        onPress={() => chooseScope(true)}
      />
    </BottomSheet>
  );
}
