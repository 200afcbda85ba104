import {useCallback, useEffect} from 'react';

import {
  getErrorMessage,
  useConfirmEmailMutation,
  useGetAccountQuery,
  useRequestEmailVerificationMutation,
} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {LoadingState} from '../../components/LoadingState';
import {ResendButton} from '../../components/ResendButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

const LINK_REFUSED_STATUS = 400;
const EMAIL_IN_USE_STATUS = 409;

/** Opened by the link that confirms a phone account's email address. */
export function ConfirmEmailScreen({navigation, route}) {
  const token = route.params?.token ?? '';
  const pendingEmail = useGetAccountQuery().data?.pendingEmail;
  const [confirmEmail, {error, isSuccess}] = useConfirmEmailMutation();
  const [requestEmailVerification] = useRequestEmailVerificationMutation();

  const submitToken = useCallback(() => {
    confirmEmail({linkTokenInput: {token}});
  }, [confirmEmail, token]);
  useEffect(submitToken, [submitToken]);

  function renderContent() {
    if (isSuccess) {
      return (
        <EmptyState
          icon="email-check-outline"
          title="Email confirmed"
          message="You can now sign in with it, and we’ll send updates there.">
          <Button label="Continue" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    if (!error) {
      return <LoadingState message="Confirming your email…" />;
    }
    if (![LINK_REFUSED_STATUS, EMAIL_IN_USE_STATUS].includes(error.status)) {
      return (
        <ErrorState
          title="We couldn’t confirm your email"
          error={error}
          onRetry={submitToken}
        />
      );
    }
    return (
      <EmptyState
        icon="email-alert-outline"
        sideIcons={['link-variant', 'clock-outline']}
        title="We couldn’t confirm your email"
        message={getErrorMessage(error)}>
        {pendingEmail && error.status === LINK_REFUSED_STATUS && (
          <ResendButton
            variant="primary"
            label="Send a new link"
            sentMessage={`We’ve sent a new link to ${pendingEmail}.`}
            onResend={() =>
              requestEmailVerification({
                emailInput: {email: pendingEmail},
              }).unwrap()
            }
          />
        )}
        <Button
          variant="link"
          label="Back to Tuppence"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={<ScreenHeader isModal />}
      offlineMessage="You’re offline. Reconnect to confirm.">
      {renderContent()}
    </Screen>
  );
}
