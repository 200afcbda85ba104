import {useRequestSignInLinkMutation} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ResendButton} from '../../components/ResendButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function CheckEmailScreen({navigation, route}) {
  const {email} = route.params;
  const [requestSignInLink] = useRequestSignInLinkMutation();
  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage="You’re offline. Reconnect to sign in.">
      <EmptyState
        icon="email-fast-outline"
        title="Check your email"
        message={`We’ve sent a link to ${email}. Open it on this phone within 15 minutes. It may be in your junk folder.`}>
        <ResendButton
          label="Send it again"
          sentMessage="We’ve sent a new link."
          onResend={() => requestSignInLink({emailInput: {email}}).unwrap()}
        />
        <Button
          variant="link"
          label="Use a different email"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
