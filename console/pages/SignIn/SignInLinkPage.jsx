import {useDispatch} from 'react-redux';
import {Navigate, useLocation, useNavigate} from 'react-router';

import {sessionStarted} from '../../../src/store/sessionSlice';
import {getErrorMessage, useVerifySignInMutation} from '../../api';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SignInLayout} from './SignInLayout';

/** The token is used on a click and not on load, because mail scanners open links. */
export function SignInLinkPage() {
  const dispatch = useDispatch();
  const navigate = useNavigate();
  const token = new URLSearchParams(useLocation().hash.slice(1)).get('token');
  const [verifySignIn, {error, isLoading}] = useVerifySignInMutation();

  async function signIn() {
    const {data: session} = await verifySignIn({body: {token}});
    if (session) {
      dispatch(sessionStarted(session));
      navigate('/queue', {replace: true});
    }
  }

  if (!token) {
    return <Navigate replace to="/" />;
  }
  return (
    <SignInLayout
      title="You’re nearly in"
      description="Only continue on a computer that you trust.">
      {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
      {error?.status === 400 ? (
        <Button variant="action" onClick={() => navigate('/', {replace: true})}>
          Get a new link
        </Button>
      ) : (
        <Button variant="action" isBusy={isLoading} onClick={signIn}>
          Sign in to the console
        </Button>
      )}
    </SignInLayout>
  );
}
