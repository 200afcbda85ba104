import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  getErrorCode,
  getErrorMessage,
  useVerifySignInMutation,
} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {selectSessionToken, sessionStarted} from '../../store/sessionSlice';
import {revokeSession} from '../../store/signOut';

const TITLE_BY_ERROR_CODE = {
  link_expired: 'This link has expired',
  link_invalid: 'This link doesn’t work',
  link_used: 'This link has been used',
};

/** Opened by an emailed link. It asks first if that would replace a session. */
export function SignInLinkScreen({navigation, route}) {
  const token = route.params?.token ?? '';
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectSessionToken) !== null;
  const [verifySignIn, {error, isUninitialized}] = useVerifySignInMutation();

  async function verifyLink() {
    const {data: session} = await verifySignIn({body: {token}});
    if (!session) {
      return;
    }
    if (isSignedIn) {
      dispatch(revokeSession());
    }
    dispatch(sessionStarted(session));
  }

  const verifyLinkIfSignedOut = useEffectEvent(() => {
    if (!isSignedIn) {
      verifyLink();
    }
  });
  useEffect(() => verifyLinkIfSignedOut(), []);

  function renderContent() {
    const refusalTitle = TITLE_BY_ERROR_CODE[getErrorCode(error)];
    if (refusalTitle) {
      return (
        <EmptyState
          icon="link-variant-off"
          sideIcons={['email-outline', 'clock-outline']}
          title={refusalTitle}
          message={getErrorMessage(error)}>
          <Button
            label={isSignedIn ? 'Back to Tuppence' : 'Get a new link'}
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      );
    }
    if (error) {
      return (
        <ErrorState
          title="We couldn’t sign you in"
          error={error}
          onRetry={verifyLink}
        />
      );
    }
    if (isSignedIn && isUninitialized) {
      return (
        <EmptyState
          icon="account-switch-outline"
          title="You’re already signed in"
          message="This link may be for a different account. Only use it if you asked for it yourself.">
          <Button label="Stay signed in" onPress={() => navigation.goBack()} />
          <Button
            variant="link"
            label="Sign out and use this link"
            onPress={verifyLink}
          />
        </EmptyState>
      );
    }
    return <LoadingState message="Signing you in…" />;
  }

  return (
    <Screen
      header={<ScreenHeader isModal />}
      offlineMessage="You’re offline. Reconnect to sign in.">
      {renderContent()}
    </Screen>
  );
}
