import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';

import {selectHasSessionExpired} from '../../../src/store/sessionSlice';
import {emailRules} from '../../../src/utils/validation';
import {useRequestConsoleLinkMutation} from '../../api';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {Form, SubmitButton} from '../../components/Form';
import {Notice} from '../../components/Notice';
import {SignInLayout} from './SignInLayout';

export function SignInPage({footer}) {
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const form = useForm({defaultValues: {email: ''}});
  const [requestLink, {isSuccess, reset}] = useRequestConsoleLinkMutation();

  if (isSuccess) {
    return (
      <SignInLayout
        title="Check your email"
        description={`If ${form.getValues('email').trim()} belongs to an operator, a link is on its way. It works once, for 15 minutes.`}>
        <Button onClick={reset}>Send another link</Button>
      </SignInLayout>
    );
  }
  return (
    <SignInLayout
      title="Operator sign-in"
      description="We’ll email you a link. There’s no password.">
      {hasSessionExpired && (
        <Notice tone="warning">
          Your session has ended. Sign in to carry on.
        </Notice>
      )}
      <Form
        form={form}
        fieldByErrorCode={{invalid_email: 'email'}}
        onSubmit={emailInput => requestLink({emailInput}).unwrap()}>
        <TextField
          name="email"
          type="email"
          label="Work email"
          autoComplete="email"
          rules={emailRules}
        />
        <SubmitButton>Email me a sign-in link</SubmitButton>
      </Form>
      {footer}
    </SignInLayout>
  );
}
