import {getErrorMessage} from '../api';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {Text} from './Text';

/** Asks before an action that cannot be undone. `error` is the action's API error, if any. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isLoading,
  isDisabled,
  error,
  onConfirm,
  onClose,
}) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text variant="bodyLarge" color="textMuted">
        {message}
      </Text>
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
