import {useDispatch} from 'react-redux';

import {ActionButton} from '../../console/components/ActionButton';
import {baseApi} from '../../src/api/baseApi';
import {sessionStarted} from '../../src/store/sessionSlice';

const {useCreateDemoSessionMutation} = baseApi.injectEndpoints({
  endpoints: build => ({
    createDemoSession: build.mutation({
      query: email => ({url: '/dev/sessions', method: 'POST', body: {email}}),
    }),
  }),
});

export function DemoLoginButton() {
  const dispatch = useDispatch();
  const [createDemoSession] = useCreateDemoSessionMutation();

  async function signIn() {
    const session = await createDemoSession('operator@example.com').unwrap();
    dispatch(sessionStarted(session));
  }

  return <ActionButton onAction={signIn}>Demo: sign in as Olivia</ActionButton>;
}
