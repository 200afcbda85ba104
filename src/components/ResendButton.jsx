import {useEffect, useState} from 'react';

import {getErrorMessage} from '../api';
import {Button} from './Button';
import {useToast} from './Toast';

const COOLDOWN_SECONDS = 30;

/** Sends a link or code again, then waits before it can be used again. `onResend` returns a promise. */
export function ResendButton({
  label,
  sentMessage,
  variant = 'secondary',
  onResend,
}) {
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => setRemainingSeconds(remainingSeconds - 1),
      1000,
    );
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  async function handlePress() {
    setIsSending(true);
    try {
      await onResend();
      setRemainingSeconds(COOLDOWN_SECONDS);
      showToast({message: sentMessage});
    } catch (error) {
      showToast({message: getErrorMessage(error)});
    }
    setIsSending(false);
  }

  return (
    <Button
      variant={variant}
      label={remainingSeconds > 0 ? `${label} (${remainingSeconds}s)` : label}
      isLoading={isSending}
      isDisabled={remainingSeconds > 0}
      onPress={handlePress}
    />
  );
}
