import {useCallback, useEffect} from 'react';

import {useCreateBankConnectionMutation} from '../../api';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConnectionFailure} from './ConnectionFailure';
import {ConnectionSuccess} from './ConnectionSuccess';

/** Opened by the link to which a bank redirects after its consent page. */
export function BankCallbackScreen({route}) {
  const {state = '', code, id_token: idToken, error} = route.params ?? {};
  const [createConnection, result] = useCreateBankConnectionMutation();

  const submitCallback = useCallback(() => {
    createConnection({bankCallbackInput: {state, code, idToken, error}});
  }, [createConnection, state, code, idToken, error]);
  useEffect(submitCallback, [submitCallback]);

  function renderContent() {
    if (result.error) {
      return (
        <ConnectionFailure error={result.error} onRetry={submitCallback} />
      );
    }
    if (result.data) {
      return <ConnectionSuccess connection={result.data} />;
    }
    return <LoadingState message="Connecting your bank…" />;
  }

  return (
    <Screen
      header={<ScreenHeader isModal />}
      offlineMessage="You’re offline. Get back online to finish.">
      {renderContent()}
    </Screen>
  );
}
