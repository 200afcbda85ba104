import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  getErrorCode,
  getErrorMessage,
  useRequestSignInCodeMutation,
  useVerifySignInMutation,
} from '../../api';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {ResendButton} from '../../components/ResendButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {sessionStarted} from '../../store/sessionSlice';
import {CODE_LENGTH, CodeInput} from './CodeInput';

export function PhoneCodeScreen({navigation, route}) {
  const {phone} = route.params;
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const [typedCode, setTypedCode] = useState('');
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [verifySignIn, verification] = useVerifySignInMutation();

  function clearCode() {
    inputRef.current?.clear();
    setTypedCode('');
  }

  async function verifyCode(code) {
    const {data: session, error} = await verifySignIn({body: {phone, code}});
    if (session) {
      dispatch(sessionStarted(session));
    } else if (getErrorCode(error) === 'code_incorrect') {
      clearCode();
    }
  }

  async function resendCode() {
    await requestSignInCode({phoneInput: {phone}}).unwrap();
    verification.reset();
    clearCode();
  }

  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage="You’re offline. Reconnect to sign in.">
      <FormLayout
        actions={
          <Button
            label="Sign in"
            isLoading={verification.isLoading}
            isDisabled={typedCode.length < CODE_LENGTH}
            onPress={() => verifyCode(typedCode)}
          />
        }>
        <Headline
          title="Enter your code"
          subtitle={`We’ve texted six digits to ${phone}. They last 10 minutes.`}
        />
        <CodeInput
          ref={inputRef}
          onTextChange={setTypedCode}
          onFilled={verifyCode}
        />
        <FieldError
          message={verification.error && getErrorMessage(verification.error)}
        />
        <ResendButton
          label="Send a new code"
          sentMessage="We’ve sent a new code."
          onResend={resendCode}
        />
        <Button
          variant="link"
          label="Use my email instead"
          onPress={() => navigation.popTo('Welcome', {method: 'email'})}
        />
      </FormLayout>
    </Screen>
  );
}
